import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useRuntime } from '@/hooks/use-runtime';

interface AlertRadius {
  /** The radius being saved, or else the saved one. */
  radiusKm: number;
  saveError: Error | null;
  saveRadius(radiusKm: number): void;
}

export function useAlertRadius(savedRadiusKm: number): AlertRadius {
  const { session } = useRuntime();
  const latestRadiusRef = useRef(savedRadiusKm);
  const save = useMutation({
    // Mutations in one scope run in order, so a slow request cannot overwrite a later one.
    scope: { id: 'alert-radius' },
    async mutationFn(alertRadiusKm: number) {
      const isSuperseded = alertRadiusKm !== latestRadiusRef.current;
      if (!isSuperseded) await session.updateProfile({ alertRadiusKm });
    },
  });

  return {
    radiusKm: save.isPending ? save.variables : savedRadiusKm,
    saveError: save.error,
    saveRadius(radiusKm) {
      latestRadiusRef.current = radiusKm;
      save.mutate(radiusKm);
    },
  };
}
