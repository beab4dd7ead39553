import { usePathname } from 'expo-router';
import { useState } from 'react';

/**
 * Whether the user has opened the screen at `screenPathname`, for a query's `subscribed` option.
 * A request on top changes nothing, or the refetches would tell the server that the phone is near.
 *
 * The caller renders on every navigation, so it should wrap its content in `useMemo`. Not in
 * `memo`: there, React 19.2 leaves `useEffectEvent` with the values of the first render.
 */
export function useIsScreenOpen(screenPathname: string): boolean {
  const pathname = usePathname();
  const [lastPathname, setLastPathname] = useState(pathname);
  if (pathname !== lastPathname && !pathname.startsWith('/request/')) setLastPathname(pathname);
  return lastPathname === screenPathname;
}
