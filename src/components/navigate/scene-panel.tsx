import { formatCoordinates } from '@nearhand/domain/geo';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { FalseAlarmReport } from '@/components/responder/false-alarm-report';
import { TravelFigures } from '@/components/responder/travel-figures';
import { TestBadge } from '@/components/test-mode/test-badge';
import { Card } from '@/components/ui/card';
import { LiveRegion } from '@/components/ui/live-region';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatters } from '@/hooks/use-formatters';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { AcceptedOffer } from '@/stores/responder/offer';

import { AcceptanceNotice } from './acceptance-notice';
import { AedRow } from './aed-row';
import { SceneShortcuts } from './scene-shortcuts';
import { TaskSummary } from './task-summary';

function ReporterCard({ offer: { scene, view } }: { offer: AcceptedOffer }): ReactElement {
  const { t } = useTranslation();
  const { formatLeftToRight } = useFormatters();
  const name = view?.reporterFirstName;
  const note = view?.note ?? undefined;
  const positionLabel = t(view ? 'navigate.scenePosition' : 'navigate.approximatePosition');
  useAnnouncement(note);

  return (
    <Card className="gap-0 p-0">
      <LiveRegion>
        {note ? (
          <View className="border-b border-outline px-4 py-3">
            <Text variant="caption" color="muted">
              {t('navigate.note')}
            </Text>
            <Text variant="heading">{note}</Text>
          </View>
        ) : null}
      </LiveRegion>
      <Row
        icon={MapPin}
        label={name ? t('navigate.caller', { name }) : positionLabel}
        description={formatLeftToRight(formatCoordinates(scene))}
      />
    </Card>
  );
}

/** Everything but the map, the most important first. It scrolls when it does not fit. */
export function ScenePanel({ offer }: { offer: AcceptedOffer }): ReactElement {
  const { hasArrived, scene, view } = offer;
  const task = view?.response.task;
  const { isLandscape, isNarrow } = useWindowLayout();
  const scrollView = useRef<ScrollView>(null);
  // What to do next stands at the top, and must not change out of view.
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [task, hasArrived]);

  const testBadge = offer.isTest ? <TestBadge /> : null;
  const isFetchingAed = task === 'aed' && !hasArrived;
  const aedRow = <AedRow aeds={view?.aeds ?? []} />;
  return (
    <View
      className={`border-y border-outline ${isLandscape ? 'w-[56%] max-w-[520px]' : 'max-h-[60%]'}`}
    >
      <ScrollView ref={scrollView} tabIndex={0}>
        <View className="w-full max-w-column gap-3 self-center px-4 py-3">
          {isNarrow && testBadge ? <View className="flex-row">{testBadge}</View> : null}
          <TaskSummary offer={offer} />
          <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
            <View className="shrink grow basis-52">
              <TravelFigures scene={scene} />
            </View>
            {isNarrow ? null : testBadge}
          </View>
          <AcceptanceNotice offer={offer} />
          {isFetchingAed ? aedRow : null}
          <SceneShortcuts offer={offer} />
          <ReporterCard offer={offer} />
          {isFetchingAed ? null : aedRow}
          {view ? <FalseAlarmReport offer={offer} /> : null}
        </View>
      </ScrollView>
    </View>
  );
}
