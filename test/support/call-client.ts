import { countUnseenMissedCallsEndpoint, listCallHistoryEndpoint } from '@protocol/calls';
import { CallManager } from '@/lib/calls/call-manager';
import type { CallState } from '@/lib/calls/call-state';
import { FakeCallTransport } from './fake-call-services';
import type { TestDevice } from './test-device';
import { waitUntil } from './wait-until';

/** A device's real call manager, on a transport that carries no media. */
export class CallClient {
  readonly transport = new FakeCallTransport();
  readonly manager: CallManager;

  constructor(readonly device: TestDevice) {
    this.manager = new CallManager(device.client, this.transport);
  }

  get state() {
    return this.manager.state;
  }

  waitForPhase(phase: CallState['phase']) {
    return waitUntil(
      () => this.state?.phase === phase,
      `call phase "${phase}" of ${this.device.identity.displayName}`,
    );
  }

  async waitForEndReason() {
    await this.waitForPhase('ended');
    return this.state.endReason;
  }

  waitForConnectedPeers(expectedCount: number) {
    return waitUntil(
      () => this.state?.peers.filter(({ status }) => status === 'connected').length === expectedCount,
      `${expectedCount} connected peers of ${this.device.identity.displayName}`,
    );
  }

  async acceptIncomingCall() {
    await this.waitForPhase('incoming');
    await this.manager.acceptCall();
  }

  async declineIncomingCall() {
    await this.waitForPhase('incoming');
    this.manager.hangUp();
  }

  async waitForLatestRecord() {
    const listRecords = async () =>
      (await this.device.client.rest.callEndpoint(listCallHistoryEndpoint, {})).records;
    await waitUntil(async () => (await listRecords()).length > 0, 'a call record');
    return (await listRecords())[0];
  }

  async countUnseenMissedCalls() {
    return (await this.device.client.rest.callEndpoint(countUnseenMissedCallsEndpoint, {})).count;
  }
}

export async function connectCall(conversationId: string, caller: CallClient, ...callees: CallClient[]) {
  await caller.manager.startCall(conversationId, 'video');
  await Promise.all(callees.map((callee) => callee.acceptIncomingCall()));
  await Promise.all([caller, ...callees].map((client) => client.waitForConnectedPeers(callees.length)));
}
