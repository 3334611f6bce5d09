import type { Endpoint } from '@protocol/contract';
import { ApiError, errorBodySchema, ERRORS } from '@protocol/errors';
import { SECOND_MS } from '@protocol/limits';
import { create as createAxios, isAxiosError, type AxiosInstance } from 'axios';
import type { z } from 'zod';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

/** Maps an axios failure to the one error shape. Other errors pass through. */
export function toApiError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (!error.response) return new ApiError(ERRORS.offline);
  const body = errorBodySchema.safeParse(error.response.data);
  return new ApiError(body.data ?? { ...ERRORS.internal, status: error.response.status });
}

export class RestClient {
  /** Authenticated, for requests that are not JSON endpoints. */
  readonly http: AxiosInstance;

  constructor(
    readonly serverUrl: string,
    readonly token: string | null,
  ) {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    this.http = createAxios({ baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS, headers, proxy: false });
  }

  async callEndpoint<Input extends z.ZodType, Output extends z.ZodType>(
    { method, path, output }: Endpoint<Input, Output>,
    input: z.input<Input>,
    signal?: AbortSignal,
  ): Promise<z.output<Output>> {
    const fields: Record<string, unknown> = { ...(input as object) };
    const url = path.replace(/:(\w+)/g, (_match, name: string) => {
      const segment = encodeURIComponent(String(fields[name]));
      delete fields[name];
      return segment;
    });
    const payload = method === 'GET' || method === 'DELETE' ? { params: fields } : { data: fields };
    try {
      const response = await this.http.request<unknown>({ method, url, signal, ...payload });
      return output.parse(response.data);
    } catch (error) {
      throw toApiError(error);
    }
  }
}
