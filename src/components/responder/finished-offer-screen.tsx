import { useFocusEffect } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TestBadge } from '@/components/test-mode/test-badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { StateView } from '@/components/ui/state-view';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useDeliveryStatus } from '@/hooks/use-delivery-status';
import { useRuntime } from '@/hooks/use-runtime';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { navigateBack } from '@/lib/navigation';
import type { FinishedOffer } from '@/stores/responder/offer';

import { FalseAlarmReport } from './false-alarm-report';

function ClosingCard({ isTest }: { isTest: boolean }): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  const mode = isTest ? 'test' : 'real';
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-2">
        {isNarrow ? null : <Icon as={HeartHandshake} color="successContent" />}
        <Text variant="heading" headingLevel={2}>
          {t(`navigate.closing.${mode}.title`)}
        </Text>
      </View>
      <Text color="muted">{t(`navigate.closing.${mode}.message`)}</Text>
    </Card>
  );
}

interface FinishedOfferScreenProps {
  incidentId: string;
  /** Undefined if the phone does not hold the offer, as after an outdated link. */
  offer: FinishedOffer | undefined;
}

/** Says why a request or an acceptance is over. */
export function FinishedOfferScreen({ incidentId, offer }: FinishedOfferScreenProps): ReactElement {
  const { t } = useTranslation();
  const { responder } = useRuntime();
  const withdrawalStatus = useDeliveryStatus(incidentId, 'withdraw');
  const outcome = offer?.outcome ?? 'unlisted';
  const isStandDown = offer?.wasConfirmed === true && outcome !== 'withdrawn';
  const title = t(isStandDown ? 'navigate.standDown.title' : `request.outcomes.${outcome}.title`);
  useAnnouncement(title);
  // Leaving the screen acknowledges it, by any button or gesture.
  useFocusEffect(
    useCallback(() => () => responder.acknowledgeStandDown(incidentId), [incidentId, responder]),
  );

  return (
    <Screen
      onBack={navigateBack}
      headerAction={offer?.isTest ? <TestBadge /> : null}
      footer={<Button label={t('request.done')} size="large" onPress={navigateBack} />}
    >
      {withdrawalStatus === 'retrying' ? (
        <Notice {...t('navigate.notices.withdraw', { returnObjects: true })} />
      ) : null}
      <StateView
        headingLevel={1}
        icon={isStandDown ? CircleCheck : BellOff}
        tone={isStandDown ? 'success' : 'neutral'}
        title={withdrawalStatus === 'idle' ? title : t('navigate.withdraw.pending')}
        message={t(`request.outcomes.${outcome}.message`)}
      />
      {isStandDown ? <ClosingCard isTest={offer.isTest} /> : null}
      {offer?.wasConfirmed ? <FalseAlarmReport offer={offer} /> : null}
    </Screen>
  );
}
