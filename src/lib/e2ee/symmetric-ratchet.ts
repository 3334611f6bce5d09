import { CryptoError } from './crypto-error';
import type { ChainKey, MessageKey } from './key-types';
import { computeMac } from './sodium';

// The symmetric-key ratchet (KDF_CK), shared by the Double Ratchet and by sender keys.

/** Bounds the work that one envelope can cause. */
export const MAX_SKIP = 20_000;
const MESSAGE_KEY_CONSTANT = Uint8Array.of(1);
const CHAIN_KEY_CONSTANT = Uint8Array.of(2);

export interface Chain {
  key: ChainKey;
  /** The index of the next message key. */
  index: number;
}

export interface IndexedMessageKey {
  index: number;
  messageKey: MessageKey;
}

export function advanceChain({ key, index }: Chain): { chain: Chain; messageKey: MessageKey } {
  return {
    chain: { key: computeMac(CHAIN_KEY_CONSTANT, key) as ChainKey, index: index + 1 },
    messageKey: computeMac(MESSAGE_KEY_CONSTANT, key) as MessageKey,
  };
}

export function skipChainTo(
  startChain: Chain,
  index: number,
): { chain: Chain; skippedKeys: IndexedMessageKey[] } {
  if (index - startChain.index > MAX_SKIP) {
    throw new CryptoError(`index ${index} is more than ${MAX_SKIP} ahead of chain index ${startChain.index}`);
  }
  const skippedKeys: IndexedMessageKey[] = [];
  let chain = startChain;
  while (chain.index < index) {
    const step = advanceChain(chain);
    skippedKeys.push({ index: chain.index, messageKey: step.messageKey });
    chain = step.chain;
  }
  return { chain, skippedKeys };
}
