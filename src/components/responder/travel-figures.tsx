import { MINUTE_MS, SECOND_MS } from '@nearhand/domain/duration';
import { computeDistanceM, type Coordinates } from '@nearhand/domain/geo';
import { ACCEPT_MAX_DISTANCE_M } from '@nearhand/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KeyFigure } from '@/components/ui/key-figure';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useLatestFix } from '@/hooks/use-latest-fix';
import { useNow } from '@/hooks/use-now';

/** Progress along the straight line of someone who walks briskly and has to follow the streets. */
const WALKING_METERS_PER_MINUTE = 80;

/** The distance to `scene` and the walking estimate, computed on the phone. */
export function TravelFigures({ scene }: { scene: Coordinates }): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatDistance, formatNumber } = useFormatters();
  const fix = useLatestFix();
  const now = useNow(10 * SECOND_MS);
  if (fix === null) return <Text color="muted">{t('request.noDistance')}</Text>;

  const distanceM = computeDistanceM(fix, scene);
  const walkingMinutes = Math.max(1, Math.ceil(distanceM / WALKING_METERS_PER_MINUTE));
  const fixAgeMs = now - fix.timestamp;
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-x-4">
        <KeyFigure label={t('request.straightLine')} value={formatDistance(distanceM)} />
        {/* Only a test alarm comes from further away, and nobody walks to that. */}
        {distanceM <= ACCEPT_MAX_DISTANCE_M ? (
          <KeyFigure
            label={t('request.onFoot')}
            value={t('request.minutes', { value: formatNumber(walkingMinutes) })}
          />
        ) : null}
      </View>
      {fixAgeMs >= MINUTE_MS ? (
        <Text variant="caption" color="muted">
          {t('request.oldFix', { age: formatAge(fixAgeMs) })}
        </Text>
      ) : null}
    </View>
  );
}
