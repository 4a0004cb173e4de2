import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../network';

export const network: Network = {
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
