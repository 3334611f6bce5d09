export type Unsubscribe = () => void;

/** One typed event. Subscribing returns the unsubscribe function, which suits effect cleanups. */
export class EventChannel<Payload = void> {
  private readonly listeners = new Set<(payload: Payload) => void>();

  addListener(listener: (payload: Payload) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emitEvent(payload: Payload): void {
    for (const listener of [...this.listeners]) listener(payload);
  }
}
