import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

const isOnline = (state) => Boolean(state.isInternetReachable ?? state.isConnected);

export const network = {
  isOnline: async () => isOnline(await getNetworkStateAsync()),
  onChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
};
