import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

export const networkStore = createStore(() => ({ online: true }));

/** Follows whether our own server can be reached. Returns the way to stop. */
export function watchNetwork(server: string): () => void {
  // Left alone, NetInfo would probe an outside host.
  NetInfo.configure({
    reachabilityUrl: `${server}/health`,
    reachabilityTest: async ({ status }) => status === 204,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const online = isConnected !== false && isInternetReachable !== false;
    if (online !== networkStore.getState().online) networkStore.setState({ online });
  });
}
