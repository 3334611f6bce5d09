import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { AgreementPublicKey } from '@protocol/devices';
import { CryptoError } from './crypto-error';
import type { AgreementKeyPair, ChainKey, MessageKey, RootKey } from './key-types';
import {
  computeSharedSecret,
  decryptAead,
  deriveBytes,
  encryptAead,
  generateAgreementKeyPair,
  KEY_BYTES,
} from './sodium';
import { advanceChain, skipChainTo, type Chain, type IndexedMessageKey } from './symmetric-ratchet';

// "The Double Ratchet Algorithm", revision 1, section 3. Functions return new state and never modify
// their input, so a failed decryption leaves the caller's state untouched.

export const MAX_STORED_SKIPPED_KEYS = 1000;

export interface RatchetState {
  rootKey: RootKey;
  ownKeyPair: AgreementKeyPair;
  sendingChain: Chain | null;
  previousChainLength: number;
  receiving: { ratchetKey: AgreementPublicKey; chain: Chain } | null;
  /** Oldest first. */
  skippedKeys: (IndexedMessageKey & { ratchetKey: AgreementPublicKey })[];
}

export interface RatchetHeader {
  ratchetKey: AgreementPublicKey;
  previousChainLength: number;
  index: number;
}

export interface RatchetMessage {
  header: RatchetHeader;
  ciphertext: Uint8Array;
}

/** KDF_RK. */
function advanceRootChain(
  rootKey: RootKey,
  ownKeyPair: AgreementKeyPair,
  remoteKey: AgreementPublicKey,
): { rootKey: RootKey; chain: Chain } {
  const secret = computeSharedSecret(ownKeyPair.privateKey, remoteKey);
  const output = deriveBytes(secret, fromBase64(rootKey), 'fernline-ratchet-1', 2 * KEY_BYTES);
  return {
    rootKey: toBase64(output.subarray(0, KEY_BYTES)) as RootKey,
    chain: { key: toBase64(output.subarray(KEY_BYTES)) as ChainKey, index: 0 },
  };
}

function bindHeader(
  associatedData: string,
  { ratchetKey, previousChainLength, index }: RatchetHeader,
): string {
  return `${associatedData}|${ratchetKey}|${previousChainLength}|${index}`;
}

export function createInitiatorRatchet(sharedKey: RootKey, remoteKey: AgreementPublicKey): RatchetState {
  const ownKeyPair = generateAgreementKeyPair();
  const { rootKey, chain } = advanceRootChain(sharedKey, ownKeyPair, remoteKey);
  return {
    rootKey,
    ownKeyPair,
    sendingChain: chain,
    previousChainLength: 0,
    receiving: null,
    skippedKeys: [],
  };
}

export function createResponderRatchet(sharedKey: RootKey, ownKeyPair: AgreementKeyPair): RatchetState {
  return {
    rootKey: sharedKey,
    ownKeyPair,
    sendingChain: null,
    previousChainLength: 0,
    receiving: null,
    skippedKeys: [],
  };
}

export function encryptWithRatchet(
  state: RatchetState,
  plaintext: Uint8Array,
  associatedData: string,
): { state: RatchetState; message: RatchetMessage } {
  const { sendingChain, ownKeyPair, previousChainLength } = state;
  if (!sendingChain)
    throw new Error('state.sendingChain is null: a responder must decrypt before it encrypts');
  const { chain, messageKey } = advanceChain(sendingChain);
  const header = { ratchetKey: ownKeyPair.publicKey, previousChainLength, index: sendingChain.index };
  const ciphertext = encryptAead(plaintext, bindHeader(associatedData, header), messageKey);
  return { state: { ...state, sendingChain: chain }, message: { header, ciphertext } };
}

function skipMessageKeys(state: RatchetState, untilIndex: number): RatchetState {
  if (!state.receiving) return state;
  const { ratchetKey } = state.receiving;
  const { chain, skippedKeys } = skipChainTo(state.receiving.chain, untilIndex);
  const allSkippedKeys = [...state.skippedKeys, ...skippedKeys.map((key) => ({ ...key, ratchetKey }))];
  return {
    ...state,
    receiving: { ratchetKey, chain },
    skippedKeys: allSkippedKeys.slice(-MAX_STORED_SKIPPED_KEYS),
  };
}

function performDiffieHellmanStep(
  state: RatchetState,
  ratchetKey: AgreementPublicKey,
  ownKeyPair: AgreementKeyPair,
): RatchetState {
  const receivingStep = advanceRootChain(state.rootKey, state.ownKeyPair, ratchetKey);
  const sendingStep = advanceRootChain(receivingStep.rootKey, ownKeyPair, ratchetKey);
  return {
    rootKey: sendingStep.rootKey,
    ownKeyPair,
    sendingChain: sendingStep.chain,
    previousChainLength: state.sendingChain?.index ?? 0,
    receiving: { ratchetKey, chain: receivingStep.chain },
    skippedKeys: state.skippedKeys,
  };
}

function takeMessageKey(
  startState: RatchetState,
  header: RatchetHeader,
  generateKeyPair: () => AgreementKeyPair,
): { state: RatchetState; messageKey: MessageKey } {
  let state = startState;
  const skipped = state.skippedKeys.find(
    (key) => key.index === header.index && key.ratchetKey === header.ratchetKey,
  );
  if (skipped) {
    return {
      state: { ...state, skippedKeys: state.skippedKeys.filter((key) => key !== skipped) },
      messageKey: skipped.messageKey,
    };
  }

  if (header.ratchetKey !== state.receiving?.ratchetKey) {
    state = skipMessageKeys(state, header.previousChainLength);
    state = performDiffieHellmanStep(state, header.ratchetKey, generateKeyPair());
  }
  state = skipMessageKeys(state, header.index);
  if (state.receiving?.chain.index !== header.index)
    throw new CryptoError(`message key ${header.index} was already used`);
  const { chain, messageKey } = advanceChain(state.receiving.chain);
  return { state: { ...state, receiving: { ratchetKey: header.ratchetKey, chain } }, messageKey };
}

/** `generateKeyPair` is the specification's GENERATE_DH. */
export function decryptWithRatchet(
  startState: RatchetState,
  { header, ciphertext }: RatchetMessage,
  associatedData: string,
  generateKeyPair: () => AgreementKeyPair = generateAgreementKeyPair,
): { state: RatchetState; plaintext: Uint8Array } {
  const { state, messageKey } = takeMessageKey(startState, header, generateKeyPair);
  return { state, plaintext: decryptAead(ciphertext, bindHeader(associatedData, header), messageKey) };
}
