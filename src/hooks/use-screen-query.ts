import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

/** A query that refetches whenever its screen gains focus, and never while it is hidden. */
export function useScreenQuery<Data>(
  queryKey: QueryKey,
  fetchData: () => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery({ queryKey, queryFn: fetchData, subscribed: useIsFocused() });
}
