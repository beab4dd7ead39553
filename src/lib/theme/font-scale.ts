/** WCAG asks for 200%. iOS's larger sizes would leave room for less than a word a line. */
export const MAX_FONT_SCALE = 2;

/** As in the platforms' own scaling, text that is already large grows less: up to this size. */
export const MAX_SCALED_FONT_SIZE = 34;

/** The smallest window that the layouts are made for, and the scale that pinned text reaches in it. */
const SMALLEST_WINDOW = { width: 320, height: 568, pinnedFontScale: 1.4 };

/** The limit for text that stays in view and would crowd out the content. It grows with the window. */
export function computePinnedFontScale(width: number, height: number): number {
  const windowRatio = Math.min(width / SMALLEST_WINDOW.width, height / SMALLEST_WINDOW.height);
  return Math.min(SMALLEST_WINDOW.pinnedFontScale * Math.max(1, windowRatio), MAX_FONT_SCALE);
}
