import type { HistoryEntry } from '@nearhand/domain/contract/history';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TestBadge } from '@/components/test-mode/test-badge';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { LinkRow } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useTheme } from '@/hooks/use-theme';

import { StatusBadge } from './status-badge';

const STRIPE_COLORS = {
  active: 'emergency',
  closed: 'success',
  cancelled: 'control',
  expired: 'control',
} as const;

function describeOutcome(t: TFunction, { responseStatus, acceptedCount }: HistoryEntry): string {
  if (responseStatus !== null) return t(`history.response.${responseStatus}`);
  return acceptedCount
    ? t('history.accepted', { count: acceptedCount })
    : t('history.noneAccepted');
}

interface HistoryCardProps {
  entry: HistoryEntry;
  now: number;
  onDelete: (entry: HistoryEntry) => void;
}

export function HistoryCard({ entry, now, onDelete }: HistoryCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAge, formatDate, formatTime } = useFormatters();
  const { id, isTest, role, status } = entry;
  const createdAt = Date.parse(entry.createdAt);
  const dateTime = t('history.dateTime', {
    date: formatDate(createdAt),
    time: formatTime(createdAt),
  });

  return (
    <Card className="mb-3 flex-row gap-0 overflow-hidden p-0">
      <View
        className="w-1"
        style={{ backgroundColor: colors[isTest ? 'test' : STRIPE_COLORS[status]] }}
      />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 pt-3">
          <View className="shrink flex-row flex-wrap gap-2">
            {isTest ? <TestBadge /> : null}
            <StatusBadge status={status} isTest={isTest} />
          </View>
          <Text variant="caption" color="muted">
            {formatAge(now - createdAt)}
          </Text>
        </View>
        <View className="flex-row items-end pe-1 ps-4">
          <View accessible className="flex-1 pb-3 pt-2">
            <Text variant="heading">{t(`history.title.${role}.${isTest ? 'test' : 'real'}`)}</Text>
            <Text>{describeOutcome(t, entry)}</Text>
            <Text variant="caption" color="muted" className="pt-1">
              {t('history.keptUntil', { date: formatDate(Date.parse(entry.purgeAt)) })}
            </Text>
          </View>
          {status === 'active' ? null : (
            <IconButton
              icon={Trash}
              color="muted"
              label={t('history.delete.action', { dateTime })}
              onPress={() => onDelete(entry)}
            />
          )}
        </View>
        {isTest && role === 'reporter' ? (
          <View className="border-t border-outline">
            <LinkRow
              icon={ClipboardList}
              label={t('history.drill.title')}
              onPress={() => router.navigate(`/drill/${id}`)}
            />
          </View>
        ) : null}
      </View>
    </Card>
  );
}
