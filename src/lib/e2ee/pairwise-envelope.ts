import { toBase64 } from '@exodus/bytes/base64.js';
import { agreementPublicKeySchema, signingPublicKeySchema } from '@protocol/devices';
import { signatureSchema } from '@protocol/primitives';
import { z } from 'zod';
import type { RatchetMessage } from './double-ratchet';
import {
  indexFieldSchema,
  joinEnvelopeFields,
  parseEnvelopeFields,
  splitEnvelopeFields,
} from './envelope-fields';
import { decodeBase64 } from './sodium';
import type { Handshake } from './x3dh';

export interface PairwiseEnvelope {
  message: RatchetMessage;
  handshake: Handshake | null;
}

const MESSAGE_FIELD_COUNT = 4;
const messageFieldsSchema = z.tuple([
  agreementPublicKeySchema,
  indexFieldSchema,
  indexFieldSchema,
  z.string(),
]);
const handshakeFieldsSchema = z.tuple([
  signingPublicKeySchema,
  agreementPublicKeySchema,
  signatureSchema,
  agreementPublicKeySchema,
  agreementPublicKeySchema,
  agreementPublicKeySchema.optional(),
]);

function listHandshakeFields({ identity, ephemeralKey, signedPrekey, oneTimePrekey }: Handshake): string[] {
  const fields = [identity.signingKey, identity.agreementKey, identity.signature, ephemeralKey, signedPrekey];
  return oneTimePrekey ? [...fields, oneTimePrekey] : fields;
}

function parseHandshakeFields(fields: string[]): Handshake {
  const [signingKey, agreementKey, signature, ephemeralKey, signedPrekey, oneTimePrekey = null] =
    parseEnvelopeFields(handshakeFieldsSchema, fields);
  return { identity: { signingKey, agreementKey, signature }, ephemeralKey, signedPrekey, oneTimePrekey };
}

export function encodePairwiseEnvelope({
  message: { header, ciphertext },
  handshake,
}: PairwiseEnvelope): string {
  const messageFields = [header.ratchetKey, header.previousChainLength, header.index, toBase64(ciphertext)];
  return joinEnvelopeFields(
    handshake ? [...messageFields, ...listHandshakeFields(handshake)] : messageFields,
  );
}

export function decodePairwiseEnvelope(envelope: string): PairwiseEnvelope {
  const fields = splitEnvelopeFields(envelope);
  const [ratchetKey, previousChainLength, index, ciphertext] = parseEnvelopeFields(
    messageFieldsSchema,
    fields.slice(0, MESSAGE_FIELD_COUNT),
  );
  return {
    message: {
      header: { ratchetKey, previousChainLength, index },
      ciphertext: decodeBase64('ciphertext', ciphertext),
    },
    handshake:
      fields.length > MESSAGE_FIELD_COUNT ? parseHandshakeFields(fields.slice(MESSAGE_FIELD_COUNT)) : null,
  };
}
