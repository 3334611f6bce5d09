/** Browsers delay chained timers by 4 ms, and by a second or more in a hidden tab. A message is not delayed. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    const { port1: receiver, port2: sender } = new MessageChannel();
    receiver.onmessage = () => {
      receiver.close();
      resolve();
    };
    sender.postMessage(null);
  });
}
