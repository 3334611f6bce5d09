import { savePushTokensEndpoint } from '@protocol/push';
import type { ServerContext } from '../context';

export function registerPushTokens({ rest, database }: ServerContext): void {
  rest.addRoute(savePushTokensEndpoint, async (tokens, { deviceId }) => {
    await database
      .updateTable('devices')
      .set(tokens)
      .where('id', '=', deviceId)
      .where('revokedAt', 'is', null)
      .execute();
    return {};
  });
}
