import type { PushPayload } from '@nearhand/domain/contract/alerts';
import { SECOND_MS } from '@nearhand/domain/duration';
import type { PushSender } from '@nearhand/domain/push-gateway';

import { createEmitter, type Emitter, type Unsubscribe } from '@/lib/emitter';

import { PUSH_DELAY_SECONDS, type PushMode, type ServerActivity } from '../protocol';

export interface StandInPushSender extends PushSender {
  /** Applies to the pushes that are sent from now on. */
  mode: PushMode;
  subscribe(endpoint: string, listener: (payload: PushPayload) => void): Unsubscribe;
}

export function createPushSender(activities: Emitter<ServerActivity>): StandInPushSender {
  const deliveries = createEmitter<{ endpoint: string; payload: PushPayload }>();
  const sender: StandInPushSender = {
    mode: 'deliver',
    async send(endpoint, payload) {
      const { mode } = sender;
      const deliverPush = (): void => void deliveries.emit({ endpoint, payload });
      if (mode === 'deliver') deliverPush();
      if (mode === 'delay') setTimeout(deliverPush, PUSH_DELAY_SECONDS * SECOND_MS);
      await activities.emit({ kind: 'push', to: endpoint, payload, mode });
    },
    subscribe: (endpoint, listener) =>
      deliveries.subscribe((delivery) => {
        if (delivery.endpoint === endpoint) listener(delivery.payload);
      }),
  };
  return sender;
}
