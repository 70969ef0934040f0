import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../core/platform/Network';

export function createNativeNetwork(): Network {
  // By default NetInfo polls a Google server to test reachability. The app contacts only Apple.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isOnline: async () => (await NetInfo.fetch()).isConnected === true,
    subscribeToReconnect(listener) {
      let wasOffline = false;
      return NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected && wasOffline) listener();
        wasOffline = isConnected === false;
      });
    },
  };
}
