import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/icon-button';
import { KeyFigure } from '@/components/ui/key-figure';
import { LiveRegion } from '@/components/ui/live-region';
import { LinkRow } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatters } from '@/hooks/use-formatters';
import { useRuntime } from '@/hooks/use-runtime';
import { type QuietHoursBoundary, setMinuteOfDay } from '@/stores/responder/quiet-time';

const STEP_MINUTES = 30;

function useBoundaryTime(boundary: QuietHoursBoundary): string {
  const { responder, services } = useRuntime();
  const minuteOfDay = useStore(responder.quietTime.state, ({ quietHours }) => quietHours[boundary]);
  return useFormatters().formatTime(setMinuteOfDay(services.clock.now(), minuteOfDay));
}

function BoundaryStepper({ boundary }: { boundary: QuietHoursBoundary }): ReactElement {
  const { t } = useTranslation();
  const { quietTime } = useRuntime().responder;
  const time = useBoundaryTime(boundary);
  useAnnouncement(time, { onlyOnChange: true });
  return (
    <View className="flex-row items-center gap-2 py-2 pe-3 ps-4">
      <LiveRegion className="flex-1">
        <KeyFigure label={t(`responder.quietHours.${boundary}.label`)} value={time} />
      </LiveRegion>
      <IconButton
        variant="filled"
        icon={Minus}
        label={t(`responder.quietHours.${boundary}.earlier`)}
        onPress={() => quietTime.shiftBoundary(boundary, -STEP_MINUTES)}
      />
      <IconButton
        variant="filled"
        icon={Plus}
        label={t(`responder.quietHours.${boundary}.later`)}
        onPress={() => quietTime.shiftBoundary(boundary, STEP_MINUTES)}
      />
    </View>
  );
}

export function QuietHoursRow(): ReactElement {
  const { t } = useTranslation();
  const { quietTime } = useRuntime().responder;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isEnabled = useStore(quietTime.state, ({ quietHours }) => quietHours.isEnabled);
  const range = { start: useBoundaryTime('startMinute'), end: useBoundaryTime('endMinute') };
  const title = t('responder.quietHours.title');

  return (
    <>
      <LinkRow
        icon={Moon}
        label={title}
        description={
          isEnabled ? t('responder.quietHours.range', range) : t('responder.quietHours.off')
        }
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={title}>
        <Text color="muted">{t('responder.quietHours.explanation')}</Text>
        <RowGroup>
          <SwitchRow
            label={t('responder.quietHours.switch')}
            isOn={isEnabled}
            onChange={quietTime.setQuietHoursEnabled}
          />
          {isEnabled ? <BoundaryStepper boundary="startMinute" /> : null}
          {isEnabled ? <BoundaryStepper boundary="endMinute" /> : null}
        </RowGroup>
      </Sheet>
    </>
  );
}
