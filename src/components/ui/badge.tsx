import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import { type Tone, TONES } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { background, content } = TONES[tone];
  return (
    <View
      className="shrink flex-row items-center gap-1 rounded-md px-2 py-0.5"
      style={{ backgroundColor: useTheme().colors[background] }}
    >
      {icon ? <Icon as={icon} color={content} size={14} /> : null}
      <Text variant="caption" weight="semibold" color={content}>
        {label}
      </Text>
    </View>
  );
}
