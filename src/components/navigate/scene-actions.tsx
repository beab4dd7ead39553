import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useDeliveryStatus } from '@/hooks/use-delivery-status';
import { useDirections } from '@/hooks/use-directions';
import { useRuntime } from '@/hooks/use-runtime';
import type { AcceptedOffer } from '@/stores/responder/offer';

export function SceneActions({ offer }: { offer: AcceptedOffer }): ReactElement {
  const { t } = useTranslation();
  const { responder } = useRuntime();
  const { incidentId, isTest, hasArrived, scene } = offer;
  const { openDirections, errorMessage } = useDirections(scene);
  const isArrivalPending = useDeliveryStatus(incidentId, 'arrived') !== 'idle';

  return (
    <>
      {errorMessage ? <Notice message={errorMessage} /> : null}
      <View className="flex-row gap-2">
        <Button
          label={t('navigate.mapsApp')}
          variant="secondary"
          icon={Navigation}
          className="flex-1 px-2"
          onPress={openDirections}
        />
        <Button
          label={t('navigate.firstAid')}
          variant={hasArrived ? 'primary' : 'secondary'}
          icon={BookOpen}
          className="flex-1 px-2"
          onPress={() => router.push('/first-aid')}
        />
      </View>
      {hasArrived && !isArrivalPending ? (
        <Notice tone="success" icon={CircleCheck} title={t('navigate.arrived')} />
      ) : (
        <Button
          label={t('navigate.arrive')}
          variant={isTest ? 'test' : 'success'}
          size="large"
          icon={MapPinCheck}
          isLoading={isArrivalPending}
          onPress={() => responder.reportArrival(incidentId)}
        />
      )}
    </>
  );
}
