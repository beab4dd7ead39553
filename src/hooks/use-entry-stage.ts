import { useStore } from 'zustand';

import { usePreference } from './use-preference';
import { useRuntime } from './use-runtime';

/** `signIn` lasts until the user has given a first name. */
export function useEntryStage(): 'onboarding' | 'signIn' | 'signedIn' {
  const hasFinishedOnboarding = usePreference('hasFinishedOnboarding');
  const hasFirstName = useStore(useRuntime().session.state, ({ profile }) =>
    Boolean(profile?.firstName),
  );
  if (hasFirstName) return 'signedIn';
  return hasFinishedOnboarding ? 'signIn' : 'onboarding';
}
