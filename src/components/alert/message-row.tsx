import { findEmergencyNumber } from '@nearhand/domain/emergency-numbers';
import type { LucideIcon } from 'lucide-react-native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import MessageSquareCheck from 'lucide-react-native/icons/message-square-check';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { LiveRegion } from '@/components/ui/live-region';
import { LinkRow } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatters } from '@/hooks/use-formatters';
import { useRuntime } from '@/hooks/use-runtime';
import { useWindowLayout } from '@/hooks/use-window-layout';
import {
  getMessageRecipient,
  getMessageStatus,
  type MessageStatus,
} from '@/stores/alert/message-status';
import { isTestAlarm, type RunningAlert } from '@/stores/alert/running-alert';

const STATUS_ICONS: Record<MessageStatus, LucideIcon> = {
  preparing: MessageSquare,
  sending: MessageSquare,
  sent: MessageSquareCheck,
  sentWithoutPosition: MessageSquareWarning,
  opened: MessageSquare,
  failed: MessageSquareWarning,
  notSent: MessageSquareWarning,
  unsupported: MessageSquareOff,
};

/** A test number is wider than a narrow row, where it would leave one digit on the next line. */
function useRecipientText(alert: RunningAlert): string {
  const { isNarrow } = useWindowLayout();
  const { formatLeftToRight, formatWrappablePhoneNumber } = useFormatters();
  const number = getMessageRecipient(alert);
  return isNarrow ? formatWrappablePhoneNumber(number) : formatLeftToRight(number);
}

export function MessageRow({ alert }: { alert: RunningAlert }): ReactElement {
  const { t } = useTranslation();
  const { openComposer, retryMessage } = useRuntime().alert;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const status = getMessageStatus(alert);
  const number = useRecipientText(alert);
  const statusText = t(`alert.message.statuses.${status}`, { number });
  useAnnouncement(statusText, { onlyOnChange: true });

  const condition = isTestAlarm(alert)
    ? null
    : findEmergencyNumber(alert.countryResolution.country)?.smsCondition;
  const conditionText = condition ? t(`alert.message.conditions.${condition}`) : '';
  const isPositionUnsent =
    status === 'notSent' || (status === 'sentWithoutPosition' && alert.position !== null);
  const composerButton = { label: t('alert.message.openComposer'), onPress: openComposer };

  return (
    <Card className="gap-0 p-0">
      <LiveRegion>
        <LinkRow
          icon={STATUS_ICONS[status]}
          label={statusText}
          description={`${t('alert.position.describe')} ${conditionText}`.trim()}
          onPress={() => setIsSheetOpen(true)}
        />
      </LiveRegion>
      {status === 'failed' ? (
        <Button
          label={t('alert.message.retry')}
          variant="secondary"
          className="mx-4 mb-4"
          onPress={retryMessage}
        />
      ) : null}
      {isPositionUnsent ? (
        <Button variant="secondary" className="mx-4 mb-4" {...composerButton} />
      ) : null}
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('alert.message.title')}
        footer={<Button size="large" {...composerButton} />}
      >
        <Text variant="label">{statusText}</Text>
        {condition ? <Text>{conditionText}</Text> : null}
        <Text color="muted">{t('alert.message.sentMeaning')}</Text>
      </Sheet>
    </Card>
  );
}
