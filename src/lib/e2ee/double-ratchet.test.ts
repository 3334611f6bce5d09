import { fromBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import * as fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import transcript from '../../../test/fixtures/ratchet-transcript.json';
import { CryptoError } from './crypto-error';
import {
  createInitiatorRatchet,
  createResponderRatchet,
  decryptWithRatchet,
  encryptWithRatchet,
  MAX_STORED_SKIPPED_KEYS,
} from './double-ratchet';
import { generateAgreementKeyPair, generateSymmetricKey, loadSodium } from './sodium';
import { MAX_SKIP } from './symmetric-ratchet';

beforeAll(loadSodium);

function createParty(initialState) {
  return {
    state: initialState,
    encrypt(text) {
      const { state, message } = encryptWithRatchet(this.state, utf8fromString(text), 'address');
      this.state = state;
      return message;
    },
    decrypt(message, associatedData = 'address', generateKeyPair = generateAgreementKeyPair) {
      const { state, plaintext } = decryptWithRatchet(this.state, message, associatedData, generateKeyPair);
      this.state = state;
      return utf8toString(plaintext);
    },
  };
}

function createParties() {
  const sharedKey = generateSymmetricKey();
  const prekey = generateAgreementKeyPair();
  return [
    createParty(createInitiatorRatchet(sharedKey, prekey.publicKey)),
    createParty(createResponderRatchet(sharedKey, prekey)),
  ];
}

test('decrypts a shuffled transcript written by python3-doubleratchet', () => {
  const bob = createParty(createResponderRatchet(transcript.sharedKey, transcript.responderPrekey));
  const ratchetKeys = [...transcript.responderRatchetKeys];
  const plaintexts = transcript.messages.map(({ header, ciphertext }) =>
    bob.decrypt({ header, ciphertext: fromBase64(ciphertext) }, transcript.associatedData, () =>
      ratchetKeys.shift(),
    ),
  );
  expect(plaintexts).toEqual(transcript.messages.map(({ plaintext }) => plaintext));
});

test('decrypts any interleaving of sends and out-of-order deliveries', () => {
  const stepArbitrary = fc.record({ party: fc.nat(1), deliveryIndex: fc.option(fc.nat(), { freq: 2 }) });
  const property = fc.property(fc.array(stepArbitrary, { minLength: 20, maxLength: 60 }), (steps) => {
    const parties = createParties();
    parties[1].decrypt(parties[0].encrypt('first'));
    const inboxes = [[], []];
    for (const [stepIndex, { party, deliveryIndex }] of steps.entries()) {
      const inbox = inboxes[party];
      if (deliveryIndex === null || inbox.length === 0) {
        inboxes[1 - party].push({ text: `${stepIndex}`, message: parties[party].encrypt(`${stepIndex}`) });
      } else {
        const [{ text, message }] = inbox.splice(deliveryIndex % inbox.length, 1);
        expect(parties[party].decrypt(message)).toBe(text);
      }
    }
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
});

test('refuses a ciphertext with any byte altered', () => {
  const [alice, bob] = createParties();
  const { header, ciphertext } = alice.encrypt('hi');
  for (const [index, byte] of ciphertext.entries()) {
    expect(() => bob.decrypt({ header, ciphertext: ciphertext.with(index, byte ^ 1) })).toThrow(CryptoError);
  }
});

test('refuses an altered header', () => {
  const [alice, bob] = createParties();
  const { header, ciphertext } = alice.encrypt('hi');
  expect(() => bob.decrypt({ header: { ...header, previousChainLength: 1 }, ciphertext })).toThrow(
    CryptoError,
  );
});

test('refuses a replay', () => {
  const [alice, bob] = createParties();
  const message = alice.encrypt('hi');
  bob.decrypt(message);
  expect(() => bob.decrypt(message)).toThrow(CryptoError);
});

test('refuses other associated data', () => {
  const [alice, bob] = createParties();
  expect(() => bob.decrypt(alice.encrypt('hi'), 'other-address')).toThrow(CryptoError);
});

test('the current state of neither party decrypts earlier messages', () => {
  const [alice, bob] = createParties();
  const earlierMessages = [alice, alice, bob, alice, bob].map((sender) => {
    const message = sender.encrypt('earlier');
    (sender === alice ? bob : alice).decrypt(message);
    return message;
  });
  for (const party of [alice, bob]) {
    for (const message of earlierMessages) expect(() => party.decrypt(message)).toThrow(CryptoError);
  }
});

test('refuses to skip more than MAX_SKIP keys', () => {
  const [alice, bob] = createParties();
  const { header, ciphertext } = alice.encrypt('hi');
  expect(() => bob.decrypt({ header: { ...header, index: MAX_SKIP + 1 }, ciphertext })).toThrow(
    `more than ${MAX_SKIP} ahead`,
  );
});

test('stores at most MAX_STORED_SKIPPED_KEYS keys', () => {
  const [alice, bob] = createParties();
  bob.decrypt(Array.from({ length: MAX_STORED_SKIPPED_KEYS + 50 }, () => alice.encrypt('hi')).at(-1));
  expect(bob.state.skippedKeys).toHaveLength(MAX_STORED_SKIPPED_KEYS);
});
