import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FinishedOfferScreen } from '@/components/responder/finished-offer-screen';
import { NextOfferStrip } from '@/components/responder/next-offer-strip';
import { TestBadge } from '@/components/test-mode/test-badge';
import { Screen } from '@/components/ui/screen';
import { useLatestFix } from '@/hooks/use-latest-fix';
import { useOffers } from '@/hooks/use-offers';
import { usePositionWatch } from '@/hooks/use-position-watch';
import { useScreenAwake } from '@/hooks/use-screen-awake';
import { navigateBack } from '@/lib/navigation';
import type { AcceptedOffer } from '@/stores/responder/offer';
import { findOffer } from '@/stores/responder/offer-selectors';

import { SceneActions } from './scene-actions';
import { SceneMap } from './scene-map';
import { ScenePanel } from './scene-panel';
import { WithdrawButton } from './withdraw-button';

function ActiveAcceptance({ offer }: { offer: AcceptedOffer }): ReactElement {
  const { t } = useTranslation();
  const { incidentId, isTest, scene, view } = offer;
  const fix = useLatestFix();
  usePositionWatch();
  useScreenAwake();

  return (
    <Screen
      layout="fill"
      banner={<NextOfferStrip incidentId={incidentId} />}
      title={t(isTest ? 'request.testTitle' : 'navigate.realTitle')}
      onBack={navigateBack}
      headerAction={<WithdrawButton incidentId={incidentId} />}
      footer={<SceneActions offer={offer} />}
    >
      <SceneMap scene={scene} responder={fix} aeds={view?.aeds ?? []} isTest={isTest} />
      {isTest ? (
        <View className="absolute start-4 top-4">
          <TestBadge />
        </View>
      ) : null}
      <ScenePanel offer={offer} />
    </Screen>
  );
}

export function NavigateScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const offer = findOffer(useOffers(), id);
  if (offer?.phase === 'accepted') return <ActiveAcceptance offer={offer} />;
  if (offer?.phase === 'offered') return <Redirect href={`/request/${id}`} />;
  return <FinishedOfferScreen incidentId={id} offer={offer} />;
}
