import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

type RouteHandler = (response: ServerResponse) => void;

export function buildPageHtml(properties: { title?: string; description?: string; image?: string }) {
  const tags = Object.entries(properties).map(
    ([name, value]) => `<meta property="og:${name}" content="${value}">`,
  );
  return `<!doctype html><html><head><meta charset="utf-8">${tags.join('')}</head><body></body></html>`;
}

/** A third-party web site on loopback. Like most sites, it sends no CORS headers. */
export class TestSite {
  url = '';
  readonly requests: IncomingMessage[] = [];
  private readonly routes = new Map<string, RouteHandler>();
  private responseGate = Promise.resolve();
  private readonly server = createServer(async (request, response) => {
    this.requests.push(request);
    await this.responseGate;
    const handleRoute = this.routes.get(request.url ?? '');
    if (handleRoute) handleRoute(response);
    else response.writeHead(404, { 'content-type': 'text/html' }).end('<title>Not found</title>');
  });

  static async start(host = '127.0.0.1') {
    const site = new TestSite();
    await once(site.server.listen(0, host), 'listening');
    site.url = `http://${host}:${(site.server.address() as AddressInfo).port}`;
    return site;
  }

  /** Returns the URL of `path`, as the other `add` methods do. */
  addRoute(path: string, handler: RouteHandler) {
    this.routes.set(path, handler);
    return this.url + path;
  }

  /** The body is sent chunked, with no declared length. */
  addResource(path: string, contentType: string, body: string | Uint8Array, headers = {}) {
    return this.addRoute(path, (response) => {
      response.writeHead(200, { 'content-type': contentType, ...headers }).write(body);
      response.end();
    });
  }

  addPage(path: string, properties: Parameters<typeof buildPageHtml>[0]) {
    return this.addResource(path, 'text/html', buildPageHtml(properties));
  }

  addRedirect(path: string, location: string, status = 302) {
    return this.addRoute(path, (response) => response.writeHead(status, { location }).end());
  }

  /** Returns a URL that reaches `finalPath` after `redirectCount` redirects. */
  addRedirectChain(redirectCount: number, finalPath: string) {
    for (let index = 1; index <= redirectCount; index++)
      this.addRedirect(`/redirect/${index}`, index === redirectCount ? finalPath : `${index + 1}`);
    return `${this.url}/redirect/1`;
  }

  /** Delays every response until the returned function is called. */
  holdResponses() {
    let releaseResponses!: () => void;
    this.responseGate = new Promise((resolve) => (releaseResponses = resolve));
    return releaseResponses;
  }

  async close() {
    this.server.closeAllConnections();
    await new Promise((resolve) => this.server.close(resolve));
  }
}
