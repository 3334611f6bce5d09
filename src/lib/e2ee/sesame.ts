import type { AgreementPublicKey, PrekeyBundle, PublicDevice } from '@protocol/devices';
import { DAY_MS } from '@protocol/limits';
import { CryptoError } from './crypto-error';
import { assertValidBundle, assertValidDevice, type OwnDevice } from './device-identity';
import {
  createInitiatorRatchet,
  createResponderRatchet,
  decryptWithRatchet,
  encryptWithRatchet,
  type RatchetState,
} from './double-ratchet';
import type { AgreementPrivateKey } from './key-types';
import { encodePairwiseEnvelope, type PairwiseEnvelope } from './pairwise-envelope';
import { acceptX3dh, initiateX3dh, type Handshake } from './x3dh';

// Session management after "The Sesame Algorithm", revision 2. The sessions with one remote device
// form a list whose first item is the active session.

const MAX_SESSIONS_PER_DEVICE = 8;
// Well inside the 30 days for which the responder keeps a replaced signed prekey.
const UNANSWERED_SESSION_LIFETIME_MS = 7 * DAY_MS;

export interface Session {
  /** The initiator's ephemeral key, which identifies the session on both sides. */
  ephemeralKey: AgreementPublicKey;
  /** X3DH's associated data: the identity keys of initiator and responder. */
  identityBinding: string;
  ratchet: RatchetState;
  /** Null once the remote device is known to have the session. */
  pendingHandshake: Handshake | null;
  createdAt: number;
}

function bindIdentities(initiator: PublicDevice, responder: PublicDevice): string {
  return [initiator, responder]
    .map(({ identity }) => `${identity.signingKey}|${identity.agreementKey}`)
    .join('|');
}

export function createOutboundSession(ownDevice: OwnDevice, bundle: PrekeyBundle, now: number): Session {
  assertValidBundle(bundle);
  const { sharedKey, handshake } = initiateX3dh(ownDevice, bundle);
  return {
    ephemeralKey: handshake.ephemeralKey,
    identityBinding: bindIdentities(ownDevice, bundle.device),
    ratchet: createInitiatorRatchet(sharedKey, handshake.signedPrekey),
    pendingHandshake: handshake,
    createdAt: now,
  };
}

interface InboundSessionOptions {
  ownDevice: OwnDevice;
  remoteDevice: PublicDevice;
  handshake: Handshake;
  signedPrekey: AgreementPrivateKey;
  oneTimePrekey: AgreementPrivateKey | null;
  now: number;
}

export function createInboundSession(options: InboundSessionOptions): Session {
  const { ownDevice, remoteDevice, handshake, signedPrekey, oneTimePrekey, now } = options;
  assertValidDevice(remoteDevice);
  const sharedKey = acceptX3dh(ownDevice, handshake, signedPrekey, oneTimePrekey);
  return {
    ephemeralKey: handshake.ephemeralKey,
    identityBinding: bindIdentities(remoteDevice, ownDevice),
    ratchet: createResponderRatchet(sharedKey, {
      publicKey: handshake.signedPrekey,
      privateKey: signedPrekey,
    }),
    pendingHandshake: null,
    createdAt: now,
  };
}

export function hasUsableSession([activeSession]: Session[], now: number): boolean {
  if (!activeSession) return false;
  return (
    activeSession.pendingHandshake === null || now - activeSession.createdAt < UNANSWERED_SESSION_LIFETIME_MS
  );
}

function isSessionUnused({ pendingHandshake, ratchet }: Session): boolean {
  return pendingHandshake !== null && ratchet.sendingChain?.index === 0;
}

/** Makes `session` the active one. An inactive session that never sent anything can never be answered. */
export function activateSession(sessions: Session[], session: Session): Session[] {
  const inactiveSessions = sessions.filter(
    (other) => other.ephemeralKey !== session.ephemeralKey && !isSessionUnused(other),
  );
  return [session, ...inactiveSessions].slice(0, MAX_SESSIONS_PER_DEVICE);
}

export function encryptWithSessions(
  [session, ...inactiveSessions]: Session[],
  plaintext: Uint8Array,
  associatedData: string,
): { sessions: Session[]; envelope: string } {
  if (!session) throw new Error('sessions is empty');
  const { state, message } = encryptWithRatchet(
    session.ratchet,
    plaintext,
    `${session.identityBinding}|${associatedData}`,
  );
  return {
    sessions: [{ ...session, ratchet: state }, ...inactiveSessions],
    envelope: encodePairwiseEnvelope({ message, handshake: session.pendingHandshake }),
  };
}

/** The session that decrypts becomes active, which makes two simultaneous initiators converge. */
export function decryptWithSessions(
  sessions: Session[],
  { message, handshake }: PairwiseEnvelope,
  associatedData: string,
): { sessions: Session[]; plaintext: Uint8Array } {
  const candidates = handshake
    ? sessions.filter(({ ephemeralKey }) => ephemeralKey === handshake.ephemeralKey)
    : sessions;
  for (const session of candidates) {
    try {
      const { state, plaintext } = decryptWithRatchet(
        session.ratchet,
        message,
        `${session.identityBinding}|${associatedData}`,
      );
      return {
        sessions: activateSession(sessions, { ...session, ratchet: state, pendingHandshake: null }),
        plaintext,
      };
    } catch (error) {
      if (!(error instanceof CryptoError)) throw error;
    }
  }
  throw new CryptoError(`none of ${candidates.length} sessions decrypts the envelope`);
}
