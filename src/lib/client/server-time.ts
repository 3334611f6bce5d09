import type { Clock } from '@protocol/clock';
import type { SealedKeyValueStore } from '../storage/sealed-key-value-store';

const OFFSET_KEY = 'serverTimeOffsetMs';

/** The server's clock as of the last sync, so that a wrong device clock affects no deadline. */
export class ServerTime {
  private offsetMs: number;

  constructor(
    private readonly clock: Clock,
    private readonly keyValues: SealedKeyValueStore,
  ) {
    this.offsetMs = keyValues.getValue<number>(OFFSET_KEY) ?? 0;
  }

  now(): number {
    return this.clock.now() + this.offsetMs;
  }

  setTime(serverTime: number): void {
    this.offsetMs = serverTime - this.clock.now();
    this.keyValues.setValue(OFFSET_KEY, this.offsetMs);
  }
}
