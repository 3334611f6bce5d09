import type { AxiosResponse, ResponseType } from 'axios';

export const BINARY_RESPONSE_TYPE: ResponseType = 'arraybuffer';

export async function readResponseBytes({ data }: AxiosResponse<unknown>): Promise<Uint8Array> {
  return new Uint8Array(data as ArrayBuffer);
}
