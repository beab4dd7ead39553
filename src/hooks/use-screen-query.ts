import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useState } from 'react';

/** The current pathname, or the one that an unanswered request covers. */
function usePathnameBelowRequest(): string {
  const pathname = usePathname();
  const [lastPathname, setLastPathname] = useState(pathname);
  if (pathname !== lastPathname && !pathname.startsWith('/request/')) setLastPathname(pathname);
  return lastPathname;
}

/**
 * A query that refetches whenever the user opens the screen at `pathname`, and never from another.
 * A request on top changes nothing, or the refetches would tell the server that the phone is near.
 */
export function useScreenQuery<Data>(
  pathname: string,
  queryKey: QueryKey,
  fetchData: () => Promise<Data>,
): UseQueryResult<Data> {
  const subscribed = usePathnameBelowRequest() === pathname;
  return useQuery({ queryKey, queryFn: fetchData, subscribed });
}
