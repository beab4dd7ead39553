import type { Network } from '@/services/network';

export function createNetwork(apiUrl: string): Network {
  return {
    apiUrl,
    fetch: (url, init) => fetch(url, { ...init, credentials: 'omit' }),
    onReconnect(listener) {
      const handleOnline = (): void => listener();
      window.addEventListener('online', handleOnline);
      return () => window.removeEventListener('online', handleOnline);
    },
  };
}
