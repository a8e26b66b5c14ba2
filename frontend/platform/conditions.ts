import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

export interface Conditions {
  online: boolean;
  foreground: boolean;
}

/** Reports the conditions now, then at each change, until the returned function is called. */
export async function watchConditions(report: (conditions: Conditions) => void): Promise<() => void> {
  // The server may be on a network with no way to the internet, so reachability is not asked.
  const isOnline = (network: NetworkState) => network.isConnected !== false;
  let online = await getNetworkStateAsync().then(isOnline, () => true);
  let watching = true;
  const update = (network?: NetworkState) => {
    if (network) online = isOnline(network);
    if (watching) report({ online, foreground: AppState.currentState !== 'background' });
  };
  const subscriptions = [
    addNetworkStateListener(update),
    // A suspended app misses network events, so the state is read again.
    AppState.addEventListener('change', () => void getNetworkStateAsync().then(update, () => update())),
  ];
  update();
  return () => {
    watching = false;
    for (const subscription of subscriptions) subscription.remove();
  };
}
