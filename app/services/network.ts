import NetInfo from '@react-native-community/netinfo';

export interface Network {
  /** Reports the current state and every change. Returns the function that unsubscribes. */
  addListener(listener: (isConnected: boolean) => void): () => void;
}

export const nativeNetwork: Network = {
  addListener(listener) {
    // NetInfo would otherwise poll a third-party host, and only the API's reachability matters.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  },
};
