import { useStore } from 'zustand';

import type { OutboxEntry } from '@/stores/responder/outbox';

import { useRuntime } from './use-runtime';

/** Whether the responder's `action` still awaits the server. `idle` before and after. */
export function useDeliveryStatus(
  incidentId: string,
  action: OutboxEntry['action'],
): 'idle' | 'sending' | 'retrying' {
  return useStore(useRuntime().responder.outboxState, ({ entries, hasFailed }) => {
    const isPending = entries.some(
      (entry) => entry.incidentId === incidentId && entry.action === action,
    );
    if (!isPending) return 'idle';
    return hasFailed ? 'retrying' : 'sending';
  });
}
