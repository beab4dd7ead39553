import { Redirect, useLocalSearchParams } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FinishedOfferScreen } from '@/components/responder/finished-offer-screen';
import { NextOfferStrip } from '@/components/responder/next-offer-strip';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useLatestFix } from '@/hooks/use-latest-fix';
import { useOffers } from '@/hooks/use-offers';
import { usePositionWatch } from '@/hooks/use-position-watch';
import { useScreenAwake } from '@/hooks/use-screen-awake';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { navigateBack } from '@/lib/navigation';
import type { AcceptedOffer } from '@/stores/responder/offer';
import { findOffer } from '@/stores/responder/offer-selectors';

import { AcceptanceActions } from './acceptance-actions';
import { SceneMap } from './scene-map';
import { ScenePanel } from './scene-panel';

function ActiveAcceptance({ offer }: { offer: AcceptedOffer }): ReactElement {
  const { t } = useTranslation();
  const { isTest, scene, view } = offer;
  const fix = useLatestFix();
  const { isLandscape } = useWindowLayout();
  usePositionWatch();
  useScreenAwake();

  return (
    <Screen
      layout="fill"
      banner={<NextOfferStrip currentOffer={offer} />}
      footer={<AcceptanceActions offer={offer} />}
      isFooterOneRow
    >
      <View className="absolute start-2 top-2 z-10 rounded-full bg-card">
        <IconButton
          icon={ArrowLeft}
          label={t('common.back')}
          onPress={navigateBack}
          isDirectional
        />
      </View>
      <View className={`flex-1 ${isLandscape ? 'flex-row' : ''}`}>
        <SceneMap scene={scene} responder={fix} aeds={view?.aeds ?? []} isTest={isTest} />
        <ScenePanel offer={offer} />
      </View>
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
