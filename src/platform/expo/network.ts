import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Network } from '../network';

// By default NetInfo polls a Google server on iOS. Only `isConnected` is read, which needs no probe.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  subscribe(listener) {
    // `isConnected` is null while unknown, and a request is then worth trying.
    const unsubscribe = NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    // A suspended iOS app receives no network events.
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
