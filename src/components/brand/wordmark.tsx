import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

import { BrandMark } from './brand-mark';

const SIZES = {
  medium: { markSize: 30, textClassName: 'text-[22px] leading-[28px] tracking-[-0.5px]' },
  large: { markSize: 48, textClassName: 'text-[34px] leading-[42px] tracking-[-1px]' },
} as const;

/** A logo: it is not translated, and does not grow with the text size. */
export function Wordmark({ size = 'medium' }: { size?: keyof typeof SIZES }): ReactElement {
  const { markSize, textClassName } = SIZES[size];
  return (
    <View className="flex-row items-center gap-1.5">
      <BrandMark size={markSize} />
      <Text weight="bold" allowFontScaling={false} className={textClassName}>
        Nearhand
      </Text>
    </View>
  );
}
