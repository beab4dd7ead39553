import { type Coordinates, formatCoordinates } from '@nearhand/domain/geo';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useFormatters } from './use-formatters';
import { useRuntime } from './use-runtime';

/** Opens the system's maps app. If that fails, `errorMessage` gives the coordinates instead. */
export function useDirections({ lat, lon }: Coordinates): {
  openDirections: () => void;
  errorMessage: string | undefined;
} {
  const { t } = useTranslation();
  const { mapsApp } = useRuntime().services;
  const coordinates = useFormatters().formatLeftToRight(formatCoordinates({ lat, lon }));
  const { isError, mutate } = useMutation({
    mutationFn: () => mapsApp.openDirections({ lat, lon }),
  });
  return {
    openDirections: mutate,
    errorMessage: isError ? t('navigate.notices.mapsFailed', { coordinates }) : undefined,
  };
}
