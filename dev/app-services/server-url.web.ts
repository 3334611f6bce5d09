import { DEV_SERVER_PORT } from '../ports';

/** Browser tests point each page at its own server through localStorage. */
export function getDevServerUrl(): string {
  return localStorage.getItem('devServerUrl') ?? `http://${location.hostname}:${DEV_SERVER_PORT}`;
}
