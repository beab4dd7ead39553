import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import type { ColorToken } from '@/lib/theme/colors';

interface SpinnerProps {
  color?: ColorToken;
  size?: 'small' | 'large';
}

/** Decorative: the text beside it, or `aria-busy` on its control, says what is loading. */
export function Spinner({ color = 'muted', size = 'small' }: SpinnerProps): ReactElement {
  return <ActivityIndicator aria-hidden color={useTheme().colors[color]} size={size} />;
}
