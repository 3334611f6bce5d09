import { CALL_EVENTS, listCallsRequest, type Call } from '@protocol/calls';
import { coalesceCalls } from '../async/coalesce-calls';
import { EventChannel } from '../async/event-channel';
import type { ClientCore } from '../client/client-core';

/** The server's latest snapshot of each call that this device has heard of since it started. */
export class CallDirectory {
  readonly changed = new EventChannel();
  /** Makes up for the events that were missed while offline, or before joining a group. */
  readonly refreshCalls = coalesceCalls(() => this.fetchCalls());
  private readonly calls = new Map<string, Call>();

  constructor(private readonly core: ClientCore) {
    for (const event of Object.values(CALL_EVENTS))
      core.socket.addListener(event, (call) => this.storeCalls([call]));
    core.socket.onlineChanged.addListener(
      (isOnline) => isOnline && core.runInBackground(this.refreshCalls()),
    );
  }

  getCall(callId: string): Call | undefined {
    return this.calls.get(callId);
  }

  listOngoingCalls(): Call[] {
    return [...this.calls.values()].filter(({ endedAt }) => endedAt === null);
  }

  findOngoingCall(conversationId: string): Call | undefined {
    return this.listOngoingCalls().find((call) => call.conversationId === conversationId);
  }

  storeCalls(calls: Call[]): void {
    for (const call of calls)
      if (call.version >= (this.getCall(call.id)?.version ?? 0)) this.calls.set(call.id, call);
    this.changed.emitEvent();
  }

  private async fetchCalls(): Promise<void> {
    const knownCalls = this.listOngoingCalls();
    const calls = await this.core.socket.sendRequest(listCallsRequest, {
      knownCallIds: knownCalls.map(({ id }) => id),
    });
    // The server omits the calls of a group that the user is no longer in. For this device they have ended.
    const omittedCalls = knownCalls.filter((knownCall) => !calls.some(({ id }) => id === knownCall.id));
    const endedAt = this.core.serverTime.now();
    this.storeCalls([
      ...calls,
      ...omittedCalls.map((call): Call => ({
        ...call,
        state: 'ended',
        endedAt,
        participants: [],
        ringingUserIds: [],
      })),
    ]);
  }
}
