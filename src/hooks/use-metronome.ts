import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { createMetronomeStore, type MetronomeMode, type MetronomeStore } from '@/stores/metronome';

import { useRuntime } from './use-runtime';

/** A metronome that stops when the calling screen loses the focus. */
export function useMetronome(initialMode: MetronomeMode): MetronomeStore {
  const { services } = useRuntime();
  const [metronome] = useState(() => createMetronomeStore(services, initialMode));

  useFocusEffect(
    useCallback(() => {
      services.sounds.preload('metronomeBeat');
      return metronome.stop;
    }, [metronome, services]),
  );

  return metronome;
}
