import { router } from 'expo-router';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useDirections } from '@/hooks/use-directions';
import type { AcceptedOffer } from '@/stores/responder/offer';

/** The maps app is emphasised on the way, and first aid after the arrival. */
export function SceneShortcuts({ offer }: { offer: AcceptedOffer }): ReactElement {
  const { t } = useTranslation();
  const { openDirections, errorMessage } = useDirections(offer.scene);
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('navigate.mapsApp')}
          variant={offer.hasArrived ? 'secondary' : 'primary'}
          icon={Navigation}
          className="shrink grow px-2"
          onPress={openDirections}
        />
        <Button
          label={t('navigate.firstAid')}
          variant={offer.hasArrived ? 'primary' : 'secondary'}
          icon={BriefcaseMedical}
          className="shrink grow px-2"
          onPress={() => router.navigate('/first-aid')}
        />
      </View>
      {errorMessage ? <Notice message={errorMessage} /> : null}
    </>
  );
}
