import { SECOND_MS } from '@nearhand/domain/duration';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NextOfferStrip } from '@/components/responder/next-offer-strip';
import { TravelFigures } from '@/components/responder/travel-figures';
import { TestBadge } from '@/components/test-mode/test-badge';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { PinnedContent } from '@/components/ui/font-scale-limit';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { useOffers } from '@/hooks/use-offers';
import { useRuntime } from '@/hooks/use-runtime';
import { navigateBack } from '@/lib/navigation';
import type { OpenOffer } from '@/stores/responder/offer';
import { canAcceptOffer } from '@/stores/responder/offer-selectors';

import { RequestHero } from './request-hero';
import { useGuardedPress } from './use-guarded-press';

function RequestBadges({ offer }: { offer: OpenOffer }): ReactElement {
  const { t } = useTranslation();
  const { connection } = useRuntime();
  // Only triggers the re-render: `raisedAt` must be compared with the server's time.
  useNow(10 * SECOND_MS);
  const age = useFormatters().formatAge(connection.getServerTime() - offer.raisedAt);
  return (
    <View className="shrink flex-row flex-wrap justify-end gap-2 py-1">
      <Badge label={t('request.raised', { age })} icon={Clock} />
      {offer.isTest ? <TestBadge /> : null}
    </View>
  );
}

export function OpenRequest({ offer }: { offer: OpenOffer }): ReactElement {
  const { t } = useTranslation();
  const { responder } = useRuntime();
  const { incidentId, isTest } = offer;
  const canAccept = canAcceptOffer(useOffers(), offer);

  // A decline is final, and its button lies where the tab bar or another Decline has just been.
  const declineOffer = useGuardedPress(() => {
    navigateBack();
    responder.declineOffer(incidentId);
  });

  const footer = (
    <>
      <Button
        label={t('request.accept')}
        variant={isTest ? 'test' : 'success'}
        size="large"
        icon={Check}
        isDisabled={!canAccept}
        onPress={() => responder.acceptOffer(incidentId)}
      />
      <Button
        label={t('request.decline')}
        variant="secondary"
        size="large"
        onPress={declineOffer}
      />
    </>
  );

  return (
    <Screen
      banner={<NextOfferStrip currentOffer={offer} />}
      onBack={navigateBack}
      headerAction={<RequestBadges offer={offer} />}
      footer={footer}
    >
      {canAccept ? null : <Notice message={t('errors.already_responding')} />}
      <Card className="grow gap-0 overflow-hidden p-0">
        <PinnedContent>
          <RequestHero isTest={isTest} />
        </PinnedContent>
        <View className="px-4 py-3">
          <TravelFigures scene={offer.scene} />
        </View>
      </Card>
      <Notice tone="neutral" icon={ShieldCheck} {...t('request.safety', { returnObjects: true })} />
      <Text variant="caption" color="muted" align="center">
        {t('request.privacy')}
      </Text>
    </Screen>
  );
}
