import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { ERRORS } from '@protocol/errors';
import type { ServerContext } from '../context';

const CONTENT_HASH_IN_FILE_NAME = /[.-][0-9a-f]{32}\./;

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  // libsodium and SQLite run as WebAssembly.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // react-native-web and Unistyles create their style elements at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  mediaSrc: ["'self'", 'blob:'],
  workerSrc: ["'self'", 'blob:'],
  // The sender's browser fetches the link previews of any HTTPS site.
  connectSrc: ["'self'", 'blob:', 'https:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

export async function registerWebApp({ http, services: { webDirectory } }: ServerContext): Promise<void> {
  await http.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
    // Any opener policy would detach the sign-in pop-up when it returns from the provider.
    crossOriginOpenerPolicy: false,
  });

  if (webDirectory) {
    await http.register(staticFiles, {
      root: webDirectory,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, filePath) {
        const isImmutable = CONTENT_HASH_IN_FILE_NAME.test(filePath);
        response.setHeader('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }

  http.setNotFoundHandler((request, reply) => {
    const isPageNavigation = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (webDirectory && isPageNavigation) return reply.sendFile('index.html');
    return reply.status(ERRORS.notFound.status).send(ERRORS.notFound);
  });
}
