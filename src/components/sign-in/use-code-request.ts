import { useRuntime } from '@/hooks/use-runtime';

/** Returns a function that has a sign-in code mailed to `email`, in the language on screen. */
export function useCodeRequest(): (email: string) => Promise<void> {
  const { api, language } = useRuntime();
  return (email) =>
    api.account.requestCode({ email, language: language.state.getState().language });
}
