import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { Icon } from './icon';
import { LiveRegion } from './live-region';
import { Text } from './text';
import { type Tone, TONES } from './tones';
import { Touchable } from './touchable';

export interface NoticeProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

/** An inline message that screen readers announce. Failures use the default tone. */
export function Notice({
  title,
  message,
  tone = 'warning',
  icon = TriangleAlert,
  action,
}: NoticeProps): ReactElement {
  const { background, content } = TONES[tone];
  const { isNarrow } = useWindowLayout();
  useAnnouncement([title, message].filter(Boolean).join('. '));
  return (
    <View
      className={`rounded-xl p-3 ${isNarrow ? 'gap-1' : 'flex-row gap-3'}`}
      style={{ backgroundColor: useTheme().colors[background] }}
    >
      <Icon as={icon} color={content} size={title ? 22 : 20} />
      <View className="shrink grow">
        <LiveRegion role="alert">
          {title ? (
            <Text variant="label" color={content}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="caption" color={content}>
              {message}
            </Text>
          ) : null}
        </LiveRegion>
        {action ? (
          <Touchable onPress={action.onPress} className="-mb-3 min-h-12 justify-center rounded-md">
            <Text variant="label" color={content} className="underline">
              {action.label}
            </Text>
          </Touchable>
        ) : null}
      </View>
    </View>
  );
}
