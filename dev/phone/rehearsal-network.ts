import type { PushReceiver } from '@nearhand/domain/push-gateway';
import type { StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/lib/emitter';
import type { Network } from '@/services/network';

import type { PhoneConditions } from '../protocol';

type Conditions = StoreApi<PhoneConditions>;

function onSwitchOn(conditions: Conditions, listener: () => void): Unsubscribe {
  return conditions.subscribe(({ isOnline }, previous) => {
    if (isOnline && !previous.isOnline) listener();
  });
}

/** While the network switch is off, new requests fail and running ones are aborted. */
export function createSwitchedNetwork(network: Network, conditions: Conditions): Network {
  let connection = new AbortController();
  conditions.subscribe(({ isOnline }) => {
    if (isOnline) return;
    connection.abort();
    connection = new AbortController();
  });

  return {
    apiUrl: network.apiUrl,
    async fetch(url, init) {
      if (!conditions.getState().isOnline) throw new TypeError('The network switch is off');
      const signals = init?.signal ? [connection.signal, init.signal] : [connection.signal];
      return network.fetch(url, { ...init, signal: AbortSignal.any(signals) });
    },
    onReconnect: (listener) => onSwitchOn(conditions, listener),
  };
}

/** Like a push service, queues the pushes for a phone until its network switch is on again. */
export function createSwitchedPushReceiver(
  receiver: PushReceiver,
  conditions: Conditions,
): PushReceiver {
  return {
    register: receiver.register,
    onReceive: (handler) =>
      receiver.onReceive(async (payload) => {
        if (conditions.getState().isOnline) return handler(payload);
        const unsubscribe = onSwitchOn(conditions, () => {
          unsubscribe();
          void handler(payload);
        });
      }),
  };
}
