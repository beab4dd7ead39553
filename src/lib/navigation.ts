import { router } from 'expo-router';

/** A screen opened by a link or a notification has nothing under it, so this falls back to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
