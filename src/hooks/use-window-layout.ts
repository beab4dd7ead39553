import { useWindowDimensions } from 'react-native';

import { useTheme } from './use-theme';

const NARROW_WIDTH = 264;
const SHORT_HEIGHT = 740;
const TALL_HEIGHT = 1000;
const LANDSCAPE_PHONE_HEIGHT = 500;

interface WindowLayout {
  /** At this text size a long word needs a whole line, so nothing decorative may stand beside it. */
  isNarrow: boolean;
  /** At this text size there is no height to spare for decoration. */
  isShort: boolean;
  /** A tablet in portrait, where a phone's sizes would leave most of the window empty. */
  isTall: boolean;
  /** Two areas fit side by side. */
  isLandscape: boolean;
  /** Two areas fit side by side, but not one above the other. */
  isLandscapePhone: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const { fontScale } = useTheme();
  const isLandscape = width > Math.max(height, LANDSCAPE_PHONE_HEIGHT);
  return {
    isNarrow: width / fontScale < NARROW_WIDTH,
    isShort: height / fontScale < SHORT_HEIGHT,
    isTall: height / fontScale >= TALL_HEIGHT,
    isLandscape,
    isLandscapePhone: isLandscape && height < LANDSCAPE_PHONE_HEIGHT,
  };
}
