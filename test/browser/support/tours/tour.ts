import type { Language } from '@nearhand/domain/languages';
import { expect, type Locator, type Page, type ViewportSize } from '@playwright/test';

import { hideStandIns, setFontScale } from '../display';
import { test as baseTest } from '../fixtures';
import type { Phone, PhoneOptions } from '../phone';
import type { TestBackend } from '../test-backend';
import { loadTextPatterns } from '../translations';

/** Finds things by translation key, so that one tour runs in every language. */
export interface TourPhone extends Phone {
  /** Looks in the open sheet first. */
  getControl(key: string, role?: 'button' | 'radio' | 'switch' | 'tab'): Locator;
  /** Waits until the text of `key` is on screen, then runs the test's check. */
  inspectState(key: string, options?: { mainControlKey: string }): Promise<void>;
  /** Opens a sheet with the button of `buttonKey`, runs the test's check, and closes the sheet. */
  inspectSheet(buttonKey: string): Promise<void>;
}

/** A walk through screens, sheets and states. The test that runs it decides what to check in each. */
export interface Tour {
  name: string;
  /** The routes that it inspects. */
  routes: string[];
  visitStates(context: {
    backend: TestBackend;
    openPhone(options: PhoneOptions): Promise<TourPhone>;
  }): Promise<void>;
}

interface TourOptions {
  language: Language;
  viewport: ViewportSize;
  fontScale: number;
  /** `mainControl` is the control that must be in view without scrolling, if the state has one. */
  checkState(page: Page, mainControl?: Locator): Promise<void>;
}

function createTourPhone(phone: Phone, { language, checkState }: TourOptions): TourPhone {
  const { page } = phone;
  const getPattern = loadTextPatterns(language);
  const sheet = page.locator('dialog');
  const topLayer = page.locator('dialog, body:not(:has(dialog))');
  const getControl: TourPhone['getControl'] = (key, role = 'button') =>
    topLayer.getByRole(role, { name: getPattern(key) }).first();

  return {
    ...phone,
    getControl,
    inspectState: (key, options) =>
      baseTest.step(key, async () => {
        await expect(phone.getText(getPattern(key)).first()).toBeVisible();
        await checkState(page, options && getControl(options.mainControlKey));
      }),
    inspectSheet: (buttonKey) =>
      baseTest.step(`the sheet of ${buttonKey}`, async () => {
        await getControl(buttonKey).press('Enter');
        await expect(sheet.getByRole('heading').first()).toBeVisible();
        await checkState(page);
        await getControl('common.close').click();
        await expect(sheet).toBeHidden();
      }),
  };
}

export const test = baseTest.extend<{ runTour(tour: Tour, options: TourOptions): Promise<void> }>({
  async runTour({ backend, createPhone }, use) {
    await use((tour, options) => {
      const { language, viewport, fontScale } = options;
      async function openPhone(phoneOptions: PhoneOptions): Promise<TourPhone> {
        const phone = await createPhone({ ...phoneOptions, locale: `${language}-GB`, viewport });
        await setFontScale(phone.page, fontScale);
        await phone.page.goto('/');
        await hideStandIns(phone.page);
        await expect(phone.page.getByRole('main')).toBeVisible();
        await phone.page.evaluate(() => document.fonts.ready);
        return createTourPhone(phone, options);
      }
      return tour.visitStates({ backend, openPhone });
    });
  },
});
