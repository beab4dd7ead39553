import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

import { BrandMark } from './brand-mark';

const SIZES = {
  medium: { markSize: 30, fontSize: 22, letterSpacing: -0.5 },
  large: { markSize: 48, fontSize: 34, letterSpacing: -1 },
} as const;

/**
 * A logo: it is not translated, and does not grow with the text size. Where the name does not fit,
 * it wraps out of view and the mark stands alone.
 */
export function Wordmark({ size = 'medium' }: { size?: keyof typeof SIZES }): ReactElement {
  const { markSize, fontSize, letterSpacing } = SIZES[size];
  return (
    <View
      className="flex-row flex-wrap items-center gap-1.5 overflow-hidden"
      style={{ height: markSize }}
    >
      <BrandMark size={markSize} />
      <Text
        variant="hero"
        size={fontSize}
        allowFontScaling={false}
        numberOfLines={1}
        style={{ letterSpacing }}
      >
        Nearhand
      </Text>
    </View>
  );
}
