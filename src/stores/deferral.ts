import { createStore, type StoreApi } from 'zustand/vanilla';

/** Postpones an automatic interruption while the user does something more important. */
export interface Deferral {
  state: StoreApi<{ isDeferred: boolean }>;
  /** Defers until the returned function is called. Calls may overlap. */
  beginDeferral(): () => void;
}

export function createDeferral(): Deferral {
  const state = createStore(() => ({ isDeferred: false }));
  let activeCount = 0;

  function changeCount(delta: 1 | -1): void {
    activeCount += delta;
    state.setState({ isDeferred: activeCount > 0 });
  }

  return {
    state,
    beginDeferral() {
      changeCount(1);
      return () => changeCount(-1);
    },
  };
}
