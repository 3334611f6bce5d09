import {
  acceptCallRequest,
  CALL_ERRORS,
  CALL_LIMITS,
  declineCallRequest,
  endCallRequest,
  getCallRoutingRequest,
  ringCallRequest,
  type Call,
  type CallMedia,
} from '@protocol/calls';
import type { CancelTimer } from '@protocol/clock';
import { ApiError, ERRORS } from '@protocol/errors';
import { coalesceCalls } from '../async/coalesce-calls';
import { EventChannel } from '../async/event-channel';
import { conversations } from '../conversations/stored-conversations';
import type { DeliveryEngine } from '../delivery/delivery-engine';
import { CallDirectory } from './call-directory';
import { CallSession, type CallTarget } from './call-session';
import { callSignalControl } from './call-signals';
import type { CallState } from './call-state';
import type { CallTransport } from './call-transport';
import type { LocalMedia } from './local-media';

/** Holds this device's one call session, and keeps it and the server in agreement. */
export class CallManager {
  readonly stateChanged = new EventChannel<CallState>();
  /** A video call went ahead without this device's camera. */
  readonly cameraFailed = new EventChannel<unknown>();
  readonly directory: CallDirectory;
  /** The current session, or the last one after it has ended. */
  private session: CallSession | null = null;
  private readonly hungUpCallIds = new Set<string>();
  private cancelOfflineTimeout: CancelTimer | undefined;
  private readonly presentIncomingCall = coalesceCalls(() => this.openIncomingSession());
  private readonly reportAbandonedCalls = coalesceCalls(() => this.leaveAbandonedCalls());

  constructor(
    private readonly engine: DeliveryEngine,
    private readonly transport: CallTransport,
  ) {
    this.directory = new CallDirectory(engine);
    this.directory.changed.addListener(() => this.handleDirectoryChange());
    engine.socket.onlineChanged.addListener((isOnline) => this.handleOnlineChange(isOnline));
    engine.closeSignal.addEventListener('abort', () => this.session?.endSession('dismissed'));
    engine.controls.addHandler(callSignalControl, (transaction, signal, { callId, senderDeviceId }) =>
      transaction.afterCommit(() => {
        if (this.openSession?.call?.id === callId)
          this.openSession.mesh.receiveSignal(senderDeviceId, signal);
      }),
    );
  }

  get state(): CallState | undefined {
    return this.session?.state;
  }

  get localMedia(): LocalMedia | undefined {
    return this.openSession?.localMedia;
  }

  /** Starts a call, or joins the one that the conversation has. `media` decides whether the camera starts. */
  async startCall(conversationId: string, media: CallMedia): Promise<void> {
    if (!this.engine.socket.isOnline) throw new ApiError(ERRORS.offline);
    const { openSession } = this;
    if (openSession?.stage === 'incoming' && openSession.target.conversationId === conversationId)
      return this.enterCall(openSession, media);
    if (openSession) throw new ApiError(CALL_ERRORS.alreadyInCall);

    const session = this.createSession(
      { conversationId, media },
      this.directory.findOngoingCall(conversationId),
    );
    await this.enterCall(session, media);
    if (session.call?.state === 'ringing')
      session.setExposesAddress(await this.checkAddressExposure(session.call.id));
  }

  /** If this rejects, the call keeps ringing. */
  async acceptCall(): Promise<void> {
    if (this.session?.stage === 'incoming') await this.enterCall(this.session, this.session.target.media);
  }

  /** Whether a non-contact could learn this device's network address in the call. True if the request fails. */
  checkAddressExposure(callId: string): Promise<boolean> {
    return this.engine.socket.sendRequest(getCallRoutingRequest, { callId }).then(
      ({ exposesAddress }) => exposesAddress,
      () => true,
    );
  }

  /** Declines, cancels or leaves. It takes effect at once; an offline device tells the server on reconnecting. */
  hangUp(): void {
    const session = this.openSession;
    if (session?.call) this.hungUpCallIds.add(session.call.id);
    session?.endSession(
      session.stage === 'joined' && session.call?.state === 'active' ? 'ended' : 'dismissed',
    );
  }

  private get openSession(): CallSession | null {
    return this.session?.hasEnded ? null : this.session;
  }

  private createSession(target: CallTarget, call: Call | undefined): CallSession {
    const session = new CallSession(this.engine, this.transport, target, () => {
      if (this.session !== session) return;
      this.stateChanged.emitEvent(session.state);
      if (session.hasEnded) this.reconcileWithServer();
    });
    session.call = call ?? null;
    this.session = session;
    return session;
  }

  private async enterCall(session: CallSession, media: CallMedia): Promise<void> {
    const { socket } = this.engine;
    const wasIncoming = session.stage === 'incoming';
    session.setStage('joining');
    try {
      await session.localMedia.openMicrophone();
      if (media === 'video' && !session.hasEnded)
        await session.localMedia
          .setCameraOn(true)
          .catch((error: unknown) => this.cameraFailed.emitEvent(error));
      if (session.hasEnded) return;
      session.call = await (session.call
        ? socket.sendRequest(acceptCallRequest, { callId: session.call.id })
        : socket.sendRequest(ringCallRequest, session.target));
      session.setStage('joined');
      this.directory.storeCalls([session.call]);
    } catch (error) {
      if (wasIncoming) session.setStage('incoming');
      else session.endSession('dismissed');
      this.handleDirectoryChange();
      throw error;
    }
  }

  private handleDirectoryChange(): void {
    const call = this.session?.call && this.directory.getCall(this.session.call.id);
    if (call) this.session?.applySnapshot(call);
    this.reconcileWithServer();
  }

  private reconcileWithServer(): void {
    this.engine.runInBackground(this.reportAbandonedCalls());
    this.engine.runInBackground(this.presentIncomingCall());
  }

  /** An answered call continues without the server. One that is ringing would never hear that it has ended. */
  private handleOnlineChange(isOnline: boolean): void {
    this.cancelOfflineTimeout?.();
    if (isOnline || !this.openSession) return;
    this.cancelOfflineTimeout = this.engine.clock.setTimer(CALL_LIMITS.disconnectTimeoutMs, () => {
      const phase = this.state?.phase;
      if (phase === 'incoming') this.session?.endSession('dismissed');
      if (phase === 'ringing') this.session?.endSession('failed');
    });
  }

  private async openIncomingSession(): Promise<void> {
    const { engine } = this;
    const call = this.directory
      .listOngoingCalls()
      .find(
        ({ id, ringingUserIds }) => ringingUserIds.includes(engine.userId) && !this.hungUpCallIds.has(id),
      );
    if (!call || this.openSession) return;

    if (!(await engine.store.getRecord(conversations, call.conversationId)))
      await engine.inbox.refreshState();
    const exposesAddress = await this.checkAddressExposure(call.id);
    const latestCall = this.directory.getCall(call.id);
    if (this.openSession || !engine.socket.isOnline || !latestCall?.ringingUserIds.includes(engine.userId))
      return;

    const session = this.createSession(latestCall, latestCall);
    session.stage = 'incoming';
    session.setExposesAddress(exposesAddress);
  }

  /** Covers hanging up, declining, a failed connection, and a call that was open before a reload. */
  private async leaveAbandonedCalls(): Promise<void> {
    const { socket, userId, device } = this.engine;
    for (const {
      id: callId,
      conversationId,
      participants,
      ringingUserIds,
    } of this.directory.listOngoingCalls()) {
      if (conversationId === this.openSession?.target.conversationId) continue;
      if (participants.some(({ deviceId }) => deviceId === device.id))
        await socket.sendRequest(endCallRequest, { callId });
      else if (ringingUserIds.includes(userId) && this.hungUpCallIds.has(callId))
        await socket.sendRequest(declineCallRequest, { callId });
    }
  }
}
