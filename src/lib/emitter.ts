export type Unsubscribe = () => void;

export interface Emitter<Event> {
  subscribe(listener: (event: Event) => unknown): Unsubscribe;
  /** Calls the listeners synchronously; resolves once the promises they return have settled. */
  emit(event: Event): Promise<void>;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => unknown>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async emit(event) {
      await Promise.all([...listeners].map(async (listener) => listener(event)));
    },
  };
}
