import { usePathname } from 'expo-router';

import { useDeferral } from '@/hooks/use-deferral';

/** The composer opens unasked only over Alert in progress, so it never covers first-aid guidance. */
export function ComposerDeferral(): null {
  useDeferral('composer', usePathname() !== '/alert');
  return null;
}
