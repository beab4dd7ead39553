import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

/** Layout rounds to device pixels, so equal heights can differ by a fraction. */
const ROUNDING_TOLERANCE = 1;

/** Props for a scroll view above a footer. They draw a line there while the content overflows. */
export function useOverflowDivider(): Pick<
  ScrollViewProps,
  'onLayout' | 'onContentSizeChange' | 'style'
> {
  const { colors } = useTheme();
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewHeight + ROUNDING_TOLERANCE;
  return {
    onLayout: (event) => setViewHeight(event.nativeEvent.layout.height),
    onContentSizeChange: (_, height) => setContentHeight(height),
    style: { borderBottomWidth: 1, borderColor: isOverflowing ? colors.outline : 'transparent' },
  };
}
