import { MINUTE_MS, SECOND_MS } from '@nearhand/domain/duration';
import { formatCoordinates } from '@nearhand/domain/geo';
import { CURRENT_FIX_MAX_AGE_MS, PRECISE_FIX_MAX_ACCURACY_M } from '@nearhand/domain/limits';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { LiveRegion } from '@/components/ui/live-region';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { usePermissionRemedy } from '@/hooks/use-permission-remedy';
import { useRuntime } from '@/hooks/use-runtime';
import type { LocationProblem } from '@/services/location';
import type { AlertPosition, RunningAlert } from '@/stores/alert/running-alert';
import { findLocationProblem, type PermissionProblem } from '@/stores/permission-problems';

import { CardHeading } from './card-heading';

function KnownPosition({ position }: { position: AlertPosition }): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatDistance, formatLeftToRight } = useFormatters();
  const now = useNow(10 * SECOND_MS);
  const { accuracyM, fixAgeMs, timestamp } = position;

  const details = [t('alert.position.readAloud')];
  const warnings: string[] = [];
  if (fixAgeMs > CURRENT_FIX_MAX_AGE_MS) {
    const age = formatAge(Math.max(MINUTE_MS, now - timestamp));
    warnings.push(t('alert.position.lastKnown', { age }));
  }
  if (accuracyM === null) {
    details.push(t('alert.position.accuracyUnknown'));
  } else if (accuracyM > PRECISE_FIX_MAX_ACCURACY_M) {
    warnings.push(t('alert.position.coarse', { distance: formatDistance(accuracyM) }));
  } else {
    details.push(t('alert.position.accuracy', { distance: formatDistance(accuracyM) }));
  }

  return (
    <>
      <Text variant="figure" selectable>
        {formatLeftToRight(formatCoordinates(position))}
      </Text>
      <View className="flex-row flex-wrap gap-x-1">
        {details.map((detail) => (
          <Text key={detail} variant="caption" color="muted">
            {detail}
          </Text>
        ))}
      </View>
      {warnings.map((warning) => (
        <Text key={warning} variant="caption" weight="semibold" color="warningContent">
          {warning}
        </Text>
      ))}
    </>
  );
}

function RemedyButton({ problem }: { problem: PermissionProblem }): ReactElement | null {
  const remedy = usePermissionRemedy(problem);
  return remedy ? <Button variant="secondary" className="mt-2" {...remedy} /> : null;
}

function MissingPosition({ problem }: { problem: LocationProblem | null }): ReactElement {
  const { t } = useTranslation();
  const permissionProblem = findLocationProblem(useStore(useRuntime().permissions.state));
  if (problem === null) return <Text variant="heading">{t('alert.position.locating')}</Text>;
  return (
    <>
      <Text variant="heading" color="warningContent">
        {t('alert.position.unavailable')}
      </Text>
      <Text variant="caption" color="muted">
        {t('alert.position.describe')} {t(`alert.position.problems.${problem}`)}
      </Text>
      {permissionProblem ? <RemedyButton problem={permissionProblem} /> : null}
    </>
  );
}

export function PositionCard({ alert }: { alert: RunningAlert }): ReactElement {
  const { t } = useTranslation();
  const { position, locationProblem } = alert;
  const isLocating = position === null && locationProblem === null;
  const outcome = position
    ? `${t('alert.position.title')}: ${formatCoordinates(position)}`
    : t('alert.position.unavailable');
  useAnnouncement(isLocating ? undefined : outcome, { onlyOnChange: true });
  return (
    <Card className="gap-1 py-3">
      <CardHeading icon={MapPin} title={t('alert.position.title')} isBusy={isLocating} />
      <LiveRegion className="gap-1">
        {position ? (
          <KnownPosition position={position} />
        ) : (
          <MissingPosition problem={locationProblem} />
        )}
      </LiveRegion>
    </Card>
  );
}
