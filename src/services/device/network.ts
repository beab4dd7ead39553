import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { fetch } from 'expo/fetch';

import type { Network } from '@/services/network';

/** A handover between Wi-Fi and cellular counts, because it breaks open connections. */
function hasReconnected(previous: NetInfoState, current: NetInfoState): boolean {
  return current.isConnected === true && (!previous.isConnected || previous.type !== current.type);
}

export function createNetwork(apiUrl: string): Network {
  // The reachability probe contacts Google, and starts with the first subscription.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    apiUrl,
    fetch(url, init) {
      // Android caches responses on disk, and expo/fetch has no `cache` option.
      const headers = new Headers(init?.headers);
      headers.set('Cache-Control', 'no-store');
      return fetch(url, { ...init, headers, credentials: 'omit' });
    },
    onReconnect(listener) {
      // The first event is the current state, not a change.
      let previousState: NetInfoState | undefined;
      return NetInfo.addEventListener((state) => {
        if (previousState !== undefined && hasReconnected(previousState, state)) listener();
        previousState = state;
      });
    },
  };
}
