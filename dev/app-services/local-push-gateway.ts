import { newActivityEvent } from '@protocol/activity';
import { CALL_EVENTS } from '@protocol/calls';
import { newMessagesEvent } from '@protocol/streams';
import type { SocketConnection } from '@/lib/api/socket-connection';
import type { PushGateway } from '@/lib/notifications/push-gateway';

/** Reports socket events as push notifications, so that the gateway's path runs without a push service. */
export function createLocalPushGateway(getSocket: () => SocketConnection): PushGateway {
  return {
    register: async (deviceId) => ({
      pushToken: `local-push-${deviceId}`,
      voipToken: `local-voip-${deviceId}`,
    }),
    onNotification(handler) {
      const socket = getSocket();
      const subscriptions = [
        socket.addListener(newMessagesEvent, (deliveries) => {
          if (deliveries.some(({ item }) => item.kind === 'message')) handler({ kind: 'message' });
        }),
        socket.addListener(CALL_EVENTS.ring, () => handler({ kind: 'call' })),
        socket.addListener(newActivityEvent, (activity) => handler({ kind: 'activity', activity })),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
