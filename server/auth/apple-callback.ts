import { APP_SCHEME, APPLE_CALLBACK_PATH, NATIVE_STATE_PREFIX, SIGN_IN_RETURN_PATH } from '@protocol/auth';
import { KIB } from '@protocol/limits';
import type { FastifyInstance } from 'fastify';

const FORWARDED_FIELDS = ['state', 'code', 'id_token', 'error'];
const MAX_FORM_BYTES = 8 * KIB;

/** Apple answers a browser with a form post, which only a server can receive. This passes it on to the app. */
export async function registerAppleCallback(scope: FastifyInstance): Promise<void> {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string', bodyLimit: MAX_FORM_BYTES },
    (_request, body, done) => done(null, body),
  );
  scope.post<{ Body: string | undefined }>(APPLE_CALLBACK_PATH, (request, reply) => {
    const form = new URLSearchParams(request.body);
    const fields = new URLSearchParams([...form].filter(([name]) => FORWARDED_FIELDS.includes(name)));
    const origin = form.get('state')?.startsWith(NATIVE_STATE_PREFIX) ? `${APP_SCHEME}://` : '/';
    return reply.redirect(`${origin}${SIGN_IN_RETURN_PATH}#${fields}`, 303);
  });
}
