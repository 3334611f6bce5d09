import type { AxiosResponse, ResponseType } from 'axios';

// With "arraybuffer", Chromium holds about twice each response's size in the page until a garbage collection.
export const BINARY_RESPONSE_TYPE: ResponseType = 'blob';

export async function readResponseBytes({ data }: AxiosResponse<unknown>): Promise<Uint8Array> {
  return new Uint8Array(await (data as Blob).arrayBuffer());
}
