import type { History } from '@nearhand/domain/contract/history';
import type { ReporterView } from '@nearhand/domain/contract/incident-views';
import type { UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { ignoreNotFound } from '@/api/api-error';
import { useRuntime } from '@/hooks/use-runtime';
import { useScreenQuery } from '@/hooks/use-screen-query';

const HISTORY_QUERY_KEY = ['history'];

/** While the screen has focus, calls `refetch` when the server reports on one of `incidentIds`. */
function useIncidentUpdates(incidentIds: string[] | undefined, refetch: () => unknown): void {
  const { connection } = useRuntime();
  useFocusEffect(
    useCallback(
      () =>
        connection.onServerEvent((event) => {
          if (event.kind !== 'snapshot' && incidentIds?.includes(event.incidentId)) refetch();
        }),
      [connection, incidentIds, refetch],
    ),
  );
}

export function useHistoryQuery(): UseQueryResult<History> {
  const query = useScreenQuery(HISTORY_QUERY_KEY, useRuntime().api.history.listEntries);
  const incidentIds = useMemo(() => query.data?.entries.map(({ id }) => id), [query.data]);
  useIncidentUpdates(incidentIds, query.refetch);
  return query;
}

export function useDrillQuery(incidentId: string): UseQueryResult<ReporterView> {
  const { api } = useRuntime();
  const query = useScreenQuery(['drill', incidentId], () =>
    api.incidents.getReporterView(incidentId),
  );
  const incidentIds = useMemo(() => [incidentId], [incidentId]);
  useIncidentUpdates(incidentIds, query.refetch);
  return query;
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
