import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

// isConnected is undefined while unknown. Only an explicit false means offline.
const isOnline = (state) => state.isConnected !== false;

export const network = {
  checkIsOnline: async () => isOnline(await getNetworkStateAsync()),

  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
};
