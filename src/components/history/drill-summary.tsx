import type { ReporterView } from '@nearhand/domain/contract/incident-views';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TestBadge } from '@/components/test-mode/test-badge';
import { Card } from '@/components/ui/card';
import { KeyFigure } from '@/components/ui/key-figure';
import { LiveRegion } from '@/components/ui/live-region';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';

import { StatusBadge } from './status-badge';

export function DrillSummary({ incident }: { incident: ReporterView }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatTime } = useFormatters();
  const createdAt = Date.parse(incident.createdAt);
  const arrivedCount = incident.responders.filter(({ status }) => status === 'arrived').length;

  return (
    <Card>
      <View className="flex-row flex-wrap gap-2">
        {incident.isTest ? <TestBadge /> : null}
        <StatusBadge status={incident.status} isTest={incident.isTest} />
      </View>
      <Text variant="heading">
        {t('history.dateTime', { date: formatDate(createdAt), time: formatTime(createdAt) })}
      </Text>
      <LiveRegion className="flex-row flex-wrap gap-3">
        <KeyFigure label={t('history.drill.asked')} value={formatNumber(incident.askedCount)} />
        <KeyFigure
          label={t('history.drill.accepted')}
          value={formatNumber(incident.acceptedCount)}
        />
        <KeyFigure label={t('history.drill.arrived')} value={formatNumber(arrivedCount)} />
      </LiveRegion>
    </Card>
  );
}
