import type { Activity } from '@protocol/activity';
import type { PushTokens } from '@protocol/push';
import type { Unsubscribe } from '../async/event-channel';

/** A message or a call is reported without content: the device fetches it from the server. */
export type PushNotification = { kind: 'message' | 'call' } | { kind: 'activity'; activity: Activity };

export interface PushGateway {
  /** Resolves to the tokens under which the push service reaches this device. */
  register(deviceId: string): Promise<PushTokens>;
  onNotification(handler: (notification: PushNotification) => void): Unsubscribe;
}
