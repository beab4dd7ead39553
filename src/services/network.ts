import type { Unsubscribe } from '@/lib/emitter';

export interface Network {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  /** Carries every request, and must stream response bodies. */
  fetch(url: string, init?: RequestInit): Promise<Response>;
  /** A cue to retry, not proof that the server is reachable. */
  onReconnect(listener: () => void): Unsubscribe;
}
