import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import type { ColorToken } from '@/lib/theme/colors';

const FONTS = {
  regular: { fontFamily: 'Inter_400Regular', fontWeight: '400' },
  semibold: { fontFamily: 'Inter_600SemiBold', fontWeight: '600' },
  bold: { fontFamily: 'Inter_700Bold', fontWeight: '700' },
} as const;

const DEFAULT_WEIGHTS = {
  hero: 'bold',
  title: 'bold',
  figure: 'bold',
  heading: 'semibold',
  lead: 'regular',
  body: 'regular',
  label: 'semibold',
  caption: 'regular',
} as const;

const textStyle = tva({
  base: 'shrink web:[overflow-wrap:anywhere]',
  variants: {
    variant: {
      hero: 'text-3xl',
      title: 'text-2xl',
      figure: 'text-2xl',
      heading: 'text-lg leading-6',
      lead: 'text-lg',
      body: 'text-base',
      label: 'text-base',
      caption: 'text-sm',
    },
  },
});

/** WCAG asks for 200%. Above that, iOS's largest sizes push the call controls off the screen. */
export const MAX_FONT_SCALE = 2;

type Alignment = 'start' | 'center' | 'end';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof DEFAULT_WEIGHTS;
  weight?: keyof typeof FONTS;
  color?: ColorToken;
  align?: Alignment;
  /** Marks the text as a heading for screen readers. */
  headingLevel?: 1 | 2 | 3;
}

/** Each Inter weight is its own family; a `fontWeight` on top of it would be synthesised. */
export function useFont(
  weight: keyof typeof FONTS,
): { fontFamily: string } | { fontWeight: '400' | '600' | '700' } {
  const { fontFamily, fontWeight } = FONTS[weight];
  return useTheme().areFontsLoaded ? { fontFamily } : { fontWeight };
}

function useTextAlign(align: Alignment): 'left' | 'center' | 'right' {
  // Phones mirror `left` and `right` in a right-to-left layout; browsers do not.
  const needsMirroring = useTheme().direction === 'rtl' && Platform.OS === 'web';
  if (align === 'center') return 'center';
  return (align === 'start') === needsMirroring ? 'right' : 'left';
}

export function Text({
  variant = 'body',
  weight = DEFAULT_WEIGHTS[variant],
  color = 'content',
  align = 'start',
  headingLevel,
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const font = useFont(weight);
  const textAlign = useTextAlign(align);
  return (
    <NativeText
      role={headingLevel === undefined ? undefined : 'heading'}
      aria-level={headingLevel}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={textStyle({ variant, class: className })}
      style={[
        font,
        { color: colors[color], textAlign },
        variant === 'figure' ? { fontVariant: ['tabular-nums'] } : null,
        style,
      ]}
      {...props}
    />
  );
}
