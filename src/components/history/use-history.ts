import type { ServerEvent } from '@nearhand/domain/contract/alerts';
import type { History } from '@nearhand/domain/contract/history';
import type { ReporterView } from '@nearhand/domain/contract/incident-views';
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { ignoreNotFound } from '@/api/api-error';
import { useIsScreenOpen } from '@/hooks/use-is-screen-open';
import { useRuntime } from '@/hooks/use-runtime';

const HISTORY_QUERY_KEY = ['history'];

/** Invalidates `queryKey` when the server reports on one of `incidentIds`. */
function useIncidentUpdates(queryKey: QueryKey, incidentIds: string[]): void {
  const { connection, queryClient } = useRuntime();
  const handleEvent = useEffectEvent((event: ServerEvent) => {
    if (event.kind !== 'snapshot' && incidentIds.includes(event.incidentId)) {
      void queryClient.invalidateQueries({ queryKey });
    }
  });
  useEffect(() => connection.onServerEvent((event) => handleEvent(event)), [connection]);
}

export function useHistoryQuery(isScreenOpen: boolean): UseQueryResult<History> {
  const query = useQuery({
    queryKey: HISTORY_QUERY_KEY,
    queryFn: useRuntime().api.history.listEntries,
    subscribed: isScreenOpen,
  });
  useIncidentUpdates(HISTORY_QUERY_KEY, query.data?.entries.map(({ id }) => id) ?? []);
  return query;
}

export function useDrillQuery(incidentId: string): UseQueryResult<ReporterView> {
  const { api } = useRuntime();
  const queryKey = ['drill', incidentId];
  useIncidentUpdates(queryKey, [incidentId]);
  return useQuery({
    queryKey,
    queryFn: () => api.incidents.getReporterView(incidentId),
    subscribed: useIsScreenOpen(`/drill/${incidentId}`),
  });
}

/** Returns a function that deletes an entry on the server, then from the list on screen. */
export function useEntryDeletion(): (entryId: string) => Promise<void> {
  const { api, queryClient } = useRuntime();
  return async (entryId) => {
    await api.history.deleteEntry(entryId).catch(ignoreNotFound);
    // A refetch that started before the deletion would restore the entry.
    await queryClient.cancelQueries({ queryKey: HISTORY_QUERY_KEY });
    queryClient.setQueryData<History>(
      HISTORY_QUERY_KEY,
      (history) => history && { entries: history.entries.filter(({ id }) => id !== entryId) },
    );
  };
}
