import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { type Tone, TONES } from './tones';

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'neutral', size = 40 }: IconCircleProps): ReactElement {
  const { background, content } = TONES[tone];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: useTheme().colors[background] }}
    >
      <Icon as={icon} color={content} size={size / 2} />
    </View>
  );
}
