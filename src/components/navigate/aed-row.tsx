import type { Aed } from '@nearhand/domain/contract/incident-views';
import Navigation from 'lucide-react-native/icons/navigation';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconCircle } from '@/components/ui/icon-circle';
import { Notice } from '@/components/ui/notice';
import { LinkRow } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDirections } from '@/hooks/use-directions';
import { useFormatters } from '@/hooks/use-formatters';
import { useWindowLayout } from '@/hooks/use-window-layout';

function AedCard({ aed }: { aed: Aed }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormatters();
  const { openDirections, errorMessage } = useDirections(aed);
  const { isNarrow } = useWindowLayout();
  const name = aed.name ?? t('navigate.aeds.unnamed');
  const importDate = formatDate(Date.parse(aed.importedAt));
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {isNarrow ? null : <IconCircle icon={Zap} tone="success" />}
        <View className="flex-1">
          <Text variant="label" headingLevel={3}>
            {name}
          </Text>
          <Text variant="caption" color="muted">
            {t('navigate.aeds.distance', { distance: formatDistance(aed.distanceM) })}
          </Text>
        </View>
      </View>
      <View className="gap-1">
        {aed.locationDescription ? <Text>{aed.locationDescription}</Text> : null}
        <Text variant="caption">
          {aed.openingHours
            ? t('navigate.aeds.hours', { hours: aed.openingHours })
            : t('navigate.aeds.hoursUnknown')}
        </Text>
        <Text variant="caption" color="muted">
          {t('navigate.aeds.source', { source: aed.source, date: importDate })}
        </Text>
      </View>
      <Button
        label={t('navigate.aeds.directions')}
        accessibilityLabel={t('navigate.aeds.directionsTo', { name })}
        variant="secondary"
        icon={Navigation}
        onPress={openDirections}
      />
      {errorMessage ? <Notice message={errorMessage} /> : null}
    </Card>
  );
}

/** Names the nearest defibrillator, and opens the list. `aeds` is sorted by distance. */
export function AedRow({ aeds }: { aeds: Aed[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [nearestAed] = aeds;
  if (nearestAed === undefined) return null;

  return (
    <Card className="gap-0 p-0">
      <LinkRow
        icon={Zap}
        label={t('navigate.aeds.count', { count: aeds.length })}
        description={t('navigate.aeds.nearest', {
          name: nearestAed.name ?? t('navigate.aeds.unnamed'),
          distance: formatDistance(nearestAed.distanceM),
        })}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('navigate.aeds.title')}
      >
        <Text variant="caption" color="muted">
          {t('navigate.aeds.caveat')}
        </Text>
        {aeds.map((aed, index) => (
          <AedCard key={index} aed={aed} />
        ))}
      </Sheet>
    </Card>
  );
}
