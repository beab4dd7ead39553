import Ambulance from 'lucide-react-native/icons/ambulance';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Navigation from 'lucide-react-native/icons/navigation';
import Users from 'lucide-react-native/icons/users';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle } from '@/components/ui/icon-circle';
import { LiveRegion } from '@/components/ui/live-region';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useRuntime } from '@/hooks/use-runtime';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { AcceptedOffer } from '@/stores/responder/offer';

const TASK_ICONS = {
  unconfirmed: Navigation,
  patient: HandHeart,
  atPatient: HandHeart,
  aed: Zap,
  cpr: HeartPulse,
  guide: Ambulance,
  reserve: Users,
};

export function TaskSummary({ offer }: { offer: AcceptedOffer }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useRuntime().services;
  const { isNarrow } = useWindowLayout();
  const task = offer.view?.response.task ?? 'unconfirmed';
  const step = task === 'patient' && offer.hasArrived ? 'atPatient' : task;
  const { title, message } = t(`navigate.tasks.${step}`, { returnObjects: true });
  useAnnouncement(title);
  // Someone who is running does not watch the screen.
  useEffect(() => {
    if (task !== 'unconfirmed') haptics.play('heavy');
  }, [haptics, task]);

  return (
    <View className="flex-row items-start gap-3">
      {isNarrow ? null : (
        <IconCircle icon={TASK_ICONS[step]} tone={offer.isTest ? 'test' : 'emergency'} size={48} />
      )}
      <LiveRegion aria-live="assertive" className="flex-1">
        <Text variant="title" headingLevel={1}>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {message}
        </Text>
      </LiveRegion>
    </View>
  );
}
