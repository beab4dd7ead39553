import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getAlertAppearance } from '@/components/ui/alert-appearance';
import { Icon } from '@/components/ui/icon';
import { LiveRegion } from '@/components/ui/live-region';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import { useWindowLayout } from '@/hooks/use-window-layout';

const EMBLEM_SIZES = { phone: 160, tablet: 280 };
const EMBLEM_RINGS = [
  { radius: '50%', opacity: 0.1 },
  { radius: '39%', opacity: 0.16 },
  { radius: '27.5%', opacity: 1 },
];

/** The coloured head of a request: red for a real alert, amber for a test alarm. */
export function RequestHero({ isTest }: { isTest: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isShort, isTall } = useWindowLayout();
  // In a short window the emblem would push the distance out of view.
  const hasEmblem = !isShort;
  const emblemSize = EMBLEM_SIZES[isTall ? 'tablet' : 'phone'];
  const { icon, background, content } = getAlertAppearance(isTest);
  const title = t(isTest ? 'request.testTitle' : 'request.realTitle');
  useAnnouncement(title);

  return (
    <View
      className="grow items-center justify-center gap-1 px-3 py-4"
      style={{ backgroundColor: colors[background] }}
    >
      {hasEmblem ? (
        <View aria-hidden className="mb-3 items-center justify-center">
          <Svg width={emblemSize} height={emblemSize}>
            {EMBLEM_RINGS.map(({ radius, opacity }) => (
              <Circle
                key={radius}
                cx="50%"
                cy="50%"
                r={radius}
                fill={colors[content]}
                opacity={opacity}
              />
            ))}
          </Svg>
          <View className="absolute">
            <Icon as={icon} color={background} size={0.3 * emblemSize} />
          </View>
        </View>
      ) : (
        <Icon as={icon} color={content} size={32} />
      )}
      <LiveRegion role="alert" aria-live="assertive" className="gap-1 self-stretch">
        <Text
          variant={hasEmblem ? 'hero' : 'title'}
          color={content}
          align="center"
          headingLevel={1}
        >
          {title}
        </Text>
        <Text color={content} align="center">
          {t(isTest ? 'request.testSummary' : 'request.realSummary')}
        </Text>
      </LiveRegion>
    </View>
  );
}
