import DoorOpen from 'lucide-react-native/icons/door-open';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { RunningAlert } from '@/stores/alert/running-alert';
import { getVolunteerStatus } from '@/stores/alert/volunteer-status';

import { CardHeading } from './card-heading';
import { describeVolunteers } from './describe-volunteers';
import { ResponderRow } from './responder-row';

/** A drill can list 200 members, which would bury the controls below. */
const COLLAPSED_ROW_COUNT = 6;

export function VolunteersCard({ alert }: { alert: RunningAlert }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const status = getVolunteerStatus(alert);
  const { title, message, color } = describeVolunteers(t, alert);
  useAnnouncement(title);

  const { incident } = alert;
  const responders = incident?.responders ?? [];
  const visibleResponders = [
    ...responders.filter(({ task }) => task !== null),
    ...responders.filter(({ task }) => task === null),
  ].slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT);

  return (
    <Card className="gap-1 py-3">
      <CardHeading
        icon={Users}
        title={t('alert.volunteers.title')}
        isBusy={status === 'uploading' || status === 'queued'}
      />
      <Text aria-live="polite" variant={status === 'accepted' ? 'figure' : 'heading'} color={color}>
        {title}
      </Text>
      {incident && responders.length > 0 ? (
        <View className="gap-3 py-2">
          {visibleResponders.map((responder, index) => (
            <ResponderRow key={index} responder={responder} incident={incident} />
          ))}
          {visibleResponders.length < responders.length ? (
            <Button
              label={t('alert.volunteers.showAll', { total: responders.length })}
              variant="secondary"
              onPress={() => setIsExpanded(true)}
            />
          ) : null}
          {status === 'accepted' ? (
            <Notice tone="success" icon={DoorOpen} title={t('alert.volunteers.unlockDoor')} />
          ) : null}
        </View>
      ) : null}
      <Text variant="caption" color="muted">
        {message}
      </Text>
    </Card>
  );
}
