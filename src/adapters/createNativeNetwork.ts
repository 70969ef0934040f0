import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Network } from '../core/platform/Network';

export function createNativeNetwork(): Network {
  // By default NetInfo polls a Google server to test reachability. The app contacts only Apple.
  configure({ reachabilityShouldRun: () => false });

  return {
    subscribeToReconnect(listener) {
      let wasOffline = false;
      return addEventListener(({ isConnected }) => {
        if (isConnected && wasOffline) listener();
        wasOffline = isConnected === false;
      });
    },
  };
}
