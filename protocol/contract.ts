import type { z } from 'zod';
import type { ErrorBody } from './errors';

/**
 * A REST endpoint. `input` covers the `:name` path parameters together with the JSON body,
 * or with the query string for GET and DELETE.
 */
export interface Endpoint<Input extends z.ZodType = z.ZodType, Output extends z.ZodType = z.ZodType> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  input: Input;
  output: Output;
}

/** A socket event that the client emits and the server acknowledges. */
export interface SocketRequest<Input extends z.ZodType = z.ZodType, Output extends z.ZodType = z.ZodType> {
  event: string;
  input: Input;
  output: Output;
}

/** A socket event that the server emits. */
export interface ServerEvent<Payload extends z.ZodType = z.ZodType> {
  event: string;
  payload: Payload;
}

export type Acknowledgement = { data: unknown } | { error: ErrorBody };

export function defineEndpoint<Input extends z.ZodType, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
): Endpoint<Input, Output> {
  return endpoint;
}

export function defineSocketRequest<Input extends z.ZodType, Output extends z.ZodType>(
  request: SocketRequest<Input, Output>,
): SocketRequest<Input, Output> {
  return request;
}

export function defineServerEvent<Payload extends z.ZodType>(
  event: ServerEvent<Payload>,
): ServerEvent<Payload> {
  return event;
}
