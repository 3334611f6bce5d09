import { afterEach, expect, jest, test } from '@jest/globals';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import type { SystemCall, SystemCallUi } from '@/lib/calls/system-call-ui';

// The adapter and the JavaScript of CallKeep and InCallManager are real. Their native modules only record calls.

jest.mock('react-native-webrtc', () => ({ RTCAudioSession: {} }));

const CALL: SystemCall = {
  id: '0b0e8b0c-58a1-4c1e-9d55-1f6c2f7a3e10',
  title: 'Noor',
  isVideo: true,
  phase: 'incoming',
  isMuted: false,
  isSpeakerOn: true,
};

function createNativeModuleMock() {
  return new Proxy({}, { get: (methods, name) => (methods[name] ??= jest.fn(async () => true)) });
}

for (const name of ['RNCallKeep', 'InCallManager']) NativeModules[name] = createNativeModuleMock();
const { RNCallKeep, InCallManager } = NativeModules;
const { createSystemCallUi } = jest.requireActual('../../adapters/calls/system-call-ui');

async function applyCall(systemUi: SystemCallUi, call: SystemCall | null) {
  systemUi.setCall(call);
  await new Promise((resolve) => setTimeout(resolve));
}

async function showCall(call: SystemCall) {
  const systemUi = createSystemCallUi();
  const actions = [];
  systemUi.addActionListener((action) => actions.push(action));
  await applyCall(systemUi, call);
  return { systemUi, actions };
}

afterEach(() => {
  DeviceEventEmitter.removeAllListeners();
  jest.clearAllMocks();
});

test("an incoming call is displayed with the caller's name", async () => {
  await showCall(CALL);
  expect(RNCallKeep.displayIncomingCall.mock.calls).toEqual([
    expect.arrayContaining([CALL.id, 'Noor', true]),
  ]);
});

test('an answer on the system screen is reported, and not sent back', async () => {
  const { systemUi, actions } = await showCall(CALL);
  DeviceEventEmitter.emit('RNCallKeepPerformAnswerCallAction', { callUUID: CALL.id.toUpperCase() });
  await applyCall(systemUi, { ...CALL, phase: 'answered' });
  expect(actions).toEqual(['answer']);
  expect(RNCallKeep.answerIncomingCall).not.toHaveBeenCalled();
});

test('an answer in the app is sent to the system', async () => {
  const { systemUi } = await showCall(CALL);
  await applyCall(systemUi, { ...CALL, phase: 'answered' });
  expect(RNCallKeep.answerIncomingCall).toHaveBeenCalledWith(CALL.id);
});

test('the end of an earlier call does not hang up the current one', async () => {
  const { actions } = await showCall(CALL);
  DeviceEventEmitter.emit('RNCallKeepPerformEndCallAction', { callUUID: 'an earlier call' });
  expect(actions).toEqual([]);
});

test('an outgoing call plays the ringback tone until it is answered', async () => {
  const { systemUi } = await showCall({ ...CALL, phase: 'outgoing' });
  expect(InCallManager.start).toHaveBeenCalledWith(
    'video',
    true,
    Platform.OS === 'ios' ? '_BUNDLE_' : '_DTMF_',
  );
  await applyCall(systemUi, { ...CALL, phase: 'answered' });
  expect(InCallManager.stopRingback).toHaveBeenCalled();
});

test('the end of a call closes the system screen and the audio session', async () => {
  const { systemUi } = await showCall(CALL);
  await applyCall(systemUi, null);
  expect(RNCallKeep.reportEndCallWithUUID).toHaveBeenCalledWith(CALL.id, expect.any(Number));
  expect(InCallManager.stop).toHaveBeenCalled();
});

function emitHold(hold: boolean) {
  DeviceEventEmitter.emit('RNCallKeepDidToggleHoldAction', { callUUID: CALL.id, hold });
}

test('a call is muted while it is on hold', async () => {
  const { actions } = await showCall({ ...CALL, phase: 'answered' });
  emitHold(true);
  emitHold(false);
  expect(actions).toEqual(['mute', 'unmute']);
});

test('a muted call stays muted after a hold', async () => {
  const { actions } = await showCall({ ...CALL, phase: 'answered', isMuted: true });
  emitHold(true);
  emitHold(false);
  expect(actions).toEqual([]);
});

test('a joined call is reported as connected once the system has started it', async () => {
  const reportConnected = Platform.select({
    ios: RNCallKeep.reportConnectedOutgoingCallWithUUID,
    android: RNCallKeep.setCurrentCallActive,
  });
  await showCall({ ...CALL, phase: 'answered' });
  expect(reportConnected).not.toHaveBeenCalled();
  DeviceEventEmitter.emit('RNCallKeepDidReceiveStartCallAction', { callUUID: CALL.id });
  expect(reportConnected).toHaveBeenCalledWith(CALL.id);
});

test('a system call that the app does not know is ended', async () => {
  createSystemCallUi();
  DeviceEventEmitter.emit('RNCallKeepDidReceiveStartCallAction', { callUUID: CALL.id });
  expect(RNCallKeep.reportEndCallWithUUID).toHaveBeenCalledWith(CALL.id, expect.any(Number));
});

if (Platform.OS === 'android') {
  test('a mute in the app mutes the system microphone', async () => {
    const { systemUi } = await showCall({ ...CALL, phase: 'answered' });
    await applyCall(systemUi, { ...CALL, phase: 'answered', isMuted: true });
    expect(InCallManager.setMicrophoneMute).toHaveBeenCalledWith(true);
  });

  test('a hold leaves the system microphone to the other call', async () => {
    const { systemUi } = await showCall({ ...CALL, phase: 'answered' });
    emitHold(true);
    await applyCall(systemUi, { ...CALL, phase: 'answered', isMuted: true });
    expect(InCallManager.setMicrophoneMute).not.toHaveBeenCalledWith(true);
  });

  test('without a calling account, the app plays the ringtone itself', async () => {
    RNCallKeep.hasPhoneAccount.mockResolvedValueOnce(false);
    await showCall(CALL);
    expect(RNCallKeep.displayIncomingCall).not.toHaveBeenCalled();
    expect(InCallManager.startRingtoneWithVibration).toHaveBeenCalled();
  });
}
