import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

import { MARK_PATH, MARK_SIZE } from './mark-geometry';

/** Decorative: the app's name stands beside it. */
export function BrandMark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
        <Path d={MARK_PATH} fill={colors.primary} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
