import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import type { SocketState } from '@/api/socket';

export interface ConnectionState {
  /** Whether the phone has a network. The server may still be unreachable. */
  isOnline: boolean;
  isForeground: boolean;
  socketState: SocketState;
}

export function createConnectionStore(): StoreApi<ConnectionState> {
  return createStore<ConnectionState>(() => ({
    isOnline: true,
    isForeground: true,
    socketState: 'closed',
  }));
}

/** Keeps `store` in step with the device. Returns the function that stops it. */
export function watchConnection(store: StoreApi<ConnectionState>): () => void {
  const handleNetworkState = ({ isConnected }: NetworkState) =>
    store.setState({ isOnline: isConnected !== false });

  void getNetworkStateAsync().then(handleNetworkState);
  const subscriptions = [
    addNetworkStateListener(handleNetworkState),
    AppState.addEventListener('change', (status) => {
      store.setState({ isForeground: status !== 'background' });
      // Android delivers no network change to an app that is suspended.
      if (status === 'active') void getNetworkStateAsync().then(handleNetworkState);
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
