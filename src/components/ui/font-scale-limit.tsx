import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import {
  computePinnedFontScale,
  MAX_FONT_SCALE,
  MAX_SCALED_FONT_SIZE,
} from '@/lib/theme/font-scale';

export const FontScaleLimitContext = createContext(MAX_FONT_SCALE);

/** Limits the growth of text that must stay in view: headers, banners and main actions. */
export function PinnedContent({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  const scaleLimit = computePinnedFontScale(width, height);
  return <FontScaleLimitContext value={scaleLimit}>{children}</FontScaleLimitContext>;
}

/**
 * Use it with `allowFontScaling={false}`. The platforms' own scaling cannot be limited: browsers
 * have none, and Android applies `maxFontSizeMultiplier` to the font size but not the line height.
 */
export function useScaledFontSize(baseSize: number): number {
  const fontScale = Math.min(useTheme().fontScale, use(FontScaleLimitContext));
  return Math.min(baseSize * fontScale, Math.max(baseSize, MAX_SCALED_FONT_SIZE));
}
