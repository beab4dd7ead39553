import type { Profile } from '@nearhand/domain/contract/profile';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Moon from 'lucide-react-native/icons/moon';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatters } from '@/hooks/use-formatters';
import { type Readiness, useReadiness } from '@/hooks/use-readiness';
import { useRuntime } from '@/hooks/use-runtime';
import type { ColorToken } from '@/lib/theme/colors';

import { ReadinessDetails } from './readiness-details';
import { describeProblem, describeQuietPeriod } from './readiness-texts';

function useReadinessSummary(
  { problems: [problem], quietPeriod, isConnecting }: Readiness,
  radiusKm: number,
): { label: string; icon: LucideIcon; color: ColorToken } {
  const { t } = useTranslation();
  const formatters = useFormatters();
  if (quietPeriod) {
    return { label: describeQuietPeriod(t, formatters, quietPeriod), icon: Moon, color: 'muted' };
  }
  if (problem) {
    const { title } = describeProblem(t, problem);
    return { label: title, icon: TriangleAlert, color: 'warningContent' };
  }
  if (isConnecting) {
    return { label: t('responder.status.connecting'), icon: CircleDashed, color: 'muted' };
  }
  const distance = formatters.formatDistance(radiusKm * 1000);
  const label = t('responder.status.ready', { distance });
  return { label, icon: CircleCheck, color: 'successContent' };
}

/** One line on whether a request would reach the responder. It opens the details. */
export function ReadinessRow({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const { sounds } = useRuntime().services;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const readiness = useReadiness(profile);
  const { label, icon, color } = useReadinessSummary(readiness, profile.alertRadiusKm);
  useAnnouncement(label, { onlyOnChange: true });

  function closeSheet(): void {
    sounds.stop('realAlert');
    setIsSheetOpen(false);
  }

  return (
    <>
      <Touchable
        accessibilityHint={t('responder.sheet.title')}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-12 flex-row items-center gap-2 rounded-b-xl border-t border-outline px-4 py-1"
      >
        <Icon as={icon} color={color} size={20} />
        <Text
          aria-live="polite"
          variant="caption"
          weight="semibold"
          color={color}
          className="flex-1"
        >
          {label}
        </Text>
        <Icon as={ChevronRight} color="muted" size={20} isDirectional />
      </Touchable>
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={t('responder.sheet.title')}>
        <ReadinessDetails {...readiness} />
      </Sheet>
    </>
  );
}
