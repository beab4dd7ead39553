import { SECOND_MS } from '@nearhand/domain/duration';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/lib/clock';

export const CARD_DURATION_MS = 3 * SECOND_MS;

interface CardContent<Action extends string> {
  title: string;
  body?: string;
  /** Button labels. A card without them lets every touch through. */
  actions?: Action[];
}

export interface OverlayCard extends CardContent<string> {
  id: number;
  close(action: string | null): void;
}

/** Where the stand-ins show what a real phone would have opened. */
export interface Overlay {
  state: StoreApi<{ cards: OverlayCard[] }>;
  /** Resolves with the pressed action, or with null after `CARD_DURATION_MS`. */
  showCard<Action extends string>(content: CardContent<Action>): Promise<Action | null>;
}

export function createOverlay(clock: Clock): Overlay {
  const state = createStore<{ cards: OverlayCard[] }>(() => ({ cards: [] }));
  let nextId = 0;

  function showCard<Action extends string>(content: CardContent<Action>): Promise<Action | null> {
    return new Promise((resolve) => {
      const id = nextId++;
      const cancelTimer = clock.setTimer(CARD_DURATION_MS, () => close(null));
      function close(action: Action | null): void {
        cancelTimer();
        state.setState(({ cards }) => ({ cards: cards.filter((card) => card.id !== id) }));
        resolve(action);
      }
      state.setState(({ cards }) => ({ cards: [...cards, { ...content, id, close }] }));
    });
  }

  return { state, showCard };
}
