import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { runOnForeground } from '@/services/lifecycle';
import type { PermissionsState } from '@/stores/permissions';

import { useRuntime } from './use-runtime';

const canLocate = ({ location }: PermissionsState): boolean =>
  location === null || (location.foreground === 'granted' && location.areServicesEnabled);

/** Takes one fix whenever the screen comes to the front, so that it shows the right number. */
export function useFixOnFocus(): void {
  const { country, permissions, position, services } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      function refreshCountry(): void {
        void position.loadLastKnownFix();
        void position.refreshFix();
        void country.loadBorders();
      }
      const subscriptions = [
        runOnForeground(services.lifecycle, refreshCountry),
        permissions.state.subscribe((state, previous) => {
          if (canLocate(state) && !canLocate(previous)) refreshCountry();
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }, [country, permissions, position, services]),
  );
}
