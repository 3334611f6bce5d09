import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Unsubscribe } from '@/lib/async/event-channel';

// The socket decides whether the app is online. netinfo's own check would contact Google.
configure({ reachabilityShouldRun: () => false });

/** `listener` runs when the system reports another network, which may mean that the socket is dead. */
export function addNetworkChangeListener(listener: () => void): Unsubscribe {
  let previousNetwork: string | null = null;
  return addEventListener(({ type, isConnected }) => {
    const network = `${type}/${isConnected}`;
    if (previousNetwork !== null && network !== previousNetwork) listener();
    previousNetwork = network;
  });
}
