/** The server that serves the web app is also its API. */
export function getServerUrl(): string {
  return location.origin;
}
