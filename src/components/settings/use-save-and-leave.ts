import type { ProfilePatch } from '@nearhand/domain/contract/profile-patch';
import { useNavigation } from 'expo-router';

import { useRuntime } from '@/hooks/use-runtime';
import { navigateBack } from '@/lib/navigation';

/** Returns a function that saves `patch` to the profile and then closes the calling screen. */
export function useSaveAndLeave(): (patch: ProfilePatch) => Promise<void> {
  const { session } = useRuntime();
  const navigation = useNavigation();
  return async (patch) => {
    await session.updateProfile(patch);
    // An incoming request can open during the save, and going back would close it instead.
    if (navigation.isFocused()) navigateBack();
  };
}
