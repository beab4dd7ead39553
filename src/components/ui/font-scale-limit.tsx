import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { Platform, useWindowDimensions } from 'react-native';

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

interface ScalableFontSize {
  fontSize: number;
  maxFontSizeMultiplier: number;
}

/** Phones multiply `fontSize` by the user's text size themselves. Browsers do not. */
export function useScalableFontSize(baseSize: number, allowFontScaling = true): ScalableFontSize {
  const { fontScale } = useTheme();
  const scaleLimit = Math.min(use(FontScaleLimitContext), MAX_SCALED_FONT_SIZE / baseSize);
  const maxFontSizeMultiplier = allowFontScaling ? Math.max(1, scaleLimit) : 1;
  const browserScale = Platform.OS === 'web' ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
  return { fontSize: baseSize * browserScale, maxFontSizeMultiplier };
}
