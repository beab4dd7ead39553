import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement, ReactNode } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import type { ColorToken } from '@/lib/theme/colors';

import { useScaledFontSize } from './font-scale-limit';

const FONTS = {
  regular: { fontFamily: 'Inter_400Regular', fontWeight: '400' },
  semibold: { fontFamily: 'Inter_600SemiBold', fontWeight: '600' },
  bold: { fontFamily: 'Inter_700Bold', fontWeight: '700' },
} as const;

const VARIANTS = {
  hero: { size: 30, lineHeightRatio: 36 / 30, weight: 'bold' },
  title: { size: 24, lineHeightRatio: 32 / 24, weight: 'bold' },
  figure: { size: 24, lineHeightRatio: 30 / 24, weight: 'bold' },
  heading: { size: 18, lineHeightRatio: 24 / 18, weight: 'semibold' },
  lead: { size: 18, lineHeightRatio: 28 / 18, weight: 'regular' },
  body: { size: 16, lineHeightRatio: 24 / 16, weight: 'regular' },
  label: { size: 16, lineHeightRatio: 24 / 16, weight: 'semibold' },
  caption: { size: 14, lineHeightRatio: 20 / 14, weight: 'regular' },
} as const;

/** Phones clip the marks above and below Arabic letters in a tighter line. */
const MIN_ARABIC_LINE_HEIGHT_RATIO = 1.4;

/** Marks where a translation's long word may wrap in enlarged text. */
const SOFT_HYPHEN = '\u00AD';

const textStyle = tva({
  base: 'shrink web:[overflow-wrap:anywhere]',
  variants: {
    isCentered: { true: 'web:[text-wrap-style:balance]', false: 'web:[text-wrap-style:pretty]' },
  },
});

type Alignment = 'start' | 'center';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  /** Replaces the variant's font size. */
  size?: number;
  weight?: keyof typeof FONTS;
  color?: ColorToken;
  align?: Alignment;
  /** Marks the text as a heading for screen readers. */
  headingLevel?: 1 | 2 | 3;
  /** Selects the screen reader's voice for text that is not in the language on screen. */
  language?: string;
}

/** Each Inter weight is its own family; a `fontWeight` on top of it would be synthesised. */
export function useFont(
  weight: keyof typeof FONTS,
): { fontFamily: string } | { fontWeight: '400' | '600' | '700' } {
  const { fontFamily, fontWeight } = FONTS[weight];
  const { areFontsLoaded, direction } = useTheme();
  // Inter has no Arabic letters, and the fallback for a missing letter is never bold.
  return areFontsLoaded && direction === 'ltr' ? { fontFamily } : { fontWeight };
}

function useTextAlign(align: Alignment): 'left' | 'center' | 'right' {
  // Phones mirror `left` in a right-to-left layout; browsers do not.
  const needsMirroring = useTheme().direction === 'rtl' && Platform.OS === 'web';
  if (align === 'center') return 'center';
  return needsMirroring ? 'right' : 'left';
}

/** Text of normal size needs no soft hyphens, and some screen readers split a word at them. */
function getHyphenationProps(children: ReactNode, isEnlarged: boolean): NativeTextProps {
  if (typeof children !== 'string' || !children.includes(SOFT_HYPHEN)) return { children };
  if (!isEnlarged) return { children: children.replaceAll(SOFT_HYPHEN, '') };
  // Android ignores soft hyphens at its default frequency.
  return { children, android_hyphenationFrequency: 'normal' };
}

export function Text({
  variant = 'body',
  size = VARIANTS[variant].size,
  weight = VARIANTS[variant].weight,
  color = 'content',
  align = 'start',
  headingLevel,
  language,
  allowFontScaling = true,
  className,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const { colors, direction } = useTheme();
  const font = useFont(weight);
  const textAlign = useTextAlign(align);
  const scaledSize = useScaledFontSize(size);
  const fontSize = allowFontScaling ? scaledSize : size;
  const minLineHeightRatio = direction === 'rtl' ? MIN_ARABIC_LINE_HEIGHT_RATIO : 1;
  const lineHeight = Math.round(
    fontSize * Math.max(VARIANTS[variant].lineHeightRatio, minLineHeightRatio),
  );
  const isCentered = align === 'center';
  const platformProps = Platform.select<object>({
    // React Native maps `aria-live` for a View, but not for a Text.
    android: { accessibilityLiveRegion: props['aria-live'] },
    ios: { accessibilityLanguage: language },
    web: { lang: language },
  });
  return (
    <NativeText
      role={headingLevel === undefined ? undefined : 'heading'}
      aria-level={headingLevel}
      // `fontSize` already includes the user's text size.
      allowFontScaling={false}
      // Both avoid a single word on the last line.
      lineBreakStrategyIOS="standard"
      textBreakStrategy={isCentered ? 'balanced' : 'highQuality'}
      className={textStyle({ isCentered, class: className })}
      style={[
        font,
        { color: colors[color], fontSize, lineHeight, textAlign },
        variant === 'figure' ? { fontVariant: ['tabular-nums'] } : null,
        style,
      ]}
      {...platformProps}
      {...getHyphenationProps(children, fontSize > size)}
      {...props}
    />
  );
}
