import { expect, type Page } from '@playwright/test';

const DEFAULT_FONT_SIZE = 16;

export const SMALLEST_VIEWPORT = { width: 320, height: 568 };

/** Changes the font size in the browser's settings. Call it before the page loads. */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', {
    fontSizes: { standard: DEFAULT_FONT_SIZE * fontScale },
  });
}

/** Changes the system's color scheme, and resolves once the app has rendered in it. */
export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
}

/** The stand-ins' cards are not part of the app, and would cover it and take Tab stops. */
export async function hideStandIns(page: Page): Promise<void> {
  await page.addStyleTag({
    content: '[aria-label="Development stand-ins"] { display: none !important }',
  });
}
