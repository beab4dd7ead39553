import type { Language } from '@nearhand/domain/languages';
import { expect, type Locator, type Page } from '@playwright/test';

import { setFontScale, SMALLEST_VIEWPORT } from './support/display';
import { listBrokenWords, listHorizontalOverflows, readLeftToRight } from './support/page-audits';
import { CALLER, SCENE, SCENE_TEXT, TEST_NUMBER } from './support/personas';
import { holdUntilVisible, openTab } from './support/steps';
import { ALL_TOURS } from './support/tours/all-tours';
import { TEST_ALARM_TOUR } from './support/tours/caller-tours';
import { test, type Tour } from './support/tours/tour';
import { VOLUNTEER_TOUR } from './support/tours/volunteer-tour';
import { loadTextPatterns } from './support/translations';

const LANDSCAPE_VIEWPORT = { width: 740, height: 360 };

/** They show the Emergency button, the call control and Accept where there is least room. */
const TIGHTEST_TOURS = [TEST_ALARM_TOUR, VOLUNTEER_TOUR];

/** Greek has long sentences, German has long words, and Arabic is mirrored. */
const TOURS_BY_LANGUAGE: [Language, Tour[]][] = [
  ['el', ALL_TOURS],
  ['de', TIGHTEST_TOURS],
  ['ar', TIGHTEST_TOURS],
];

async function expectFittingLayout(page: Page, mainControl?: Locator): Promise<void> {
  await expect.poll(() => listHorizontalOverflows(page)).toEqual([]);
  await expect.poll(() => listBrokenWords(page)).toEqual([]);
  // Below 1, because a fractional position rounds the visible area down.
  if (mainControl) await expect(mainControl).toBeInViewport({ ratio: 0.99 });
}

for (const [language, tours] of TOURS_BY_LANGUAGE) {
  for (const tour of tours) {
    test(`the smallest phone fits ${tour.name} at 200% text (${language})`, ({ runTour }) =>
      runTour(tour, {
        language,
        viewport: SMALLEST_VIEWPORT,
        fontScale: 2,
        checkState: expectFittingLayout,
      }));
  }
}

test('a phone in landscape fits a test alarm', ({ runTour }) =>
  runTour(TEST_ALARM_TOUR, {
    language: 'en',
    viewport: LANDSCAPE_VIEWPORT,
    fontScale: 1,
    checkState: expectFittingLayout,
  }));

test('a field’s error scrolls into view', async ({ openSignedInPhone }) => {
  const phone = await openSignedInPhone(CALLER);
  await phone.page.setViewportSize(SMALLEST_VIEWPORT);
  await openTab(phone, 'Test groups');
  await phone.page.getByRole('textbox').fill('ABCDE0');

  await phone.page.keyboard.press('Enter');

  await expect(phone.getText('never 0, 1, I, L or O')).toBeInViewport({ ratio: 0.99 });
});

test('body text doubles with the browser’s font size', async ({ createPhone }) => {
  const phone = await createPhone({ position: SCENE, viewport: SMALLEST_VIEWPORT });
  await setFontScale(phone.page, 2);

  await phone.page.goto('/');

  await expect(phone.getText('Hold one button')).toHaveCSS('font-size', '32px');
});

test('Arabic runs right to left, and its numbers left to right', async ({
  backend,
  createPhone,
}) => {
  const getPattern = loadTextPatterns('ar');
  const session = await backend.createUser({ ...CALLER.profile, testNumber: TEST_NUMBER });
  // Egypt's default digits are Arabic-Indic.
  const phone = await createPhone({ position: SCENE, session, locale: 'ar-EG' });
  const { page } = phone;
  await page.goto('/');

  await test.step('the first tab is on the right', async () => {
    const firstTab = await page
      .getByRole('tab', { name: getPattern('common.tabs.home') })
      .boundingBox();
    const lastTab = await page.getByRole('tab').last().boundingBox();

    expect(firstTab?.x).toBeGreaterThan(Number(lastTab?.x));
  });

  await test.step('a phone number inside a sentence keeps its order', async () => {
    await page.getByRole('radio', { name: getPattern('home.mode.test') }).click();

    expect(await readLeftToRight(phone.getText(TEST_NUMBER))).toContain(TEST_NUMBER);
  });

  await test.step('the coordinates keep their order', async () => {
    const coordinates = phone.getText(SCENE_TEXT);
    await holdUntilVisible(phone.getButton(getPattern('home.button.testAlarm')), coordinates);

    expect(await readLeftToRight(coordinates)).toBe(SCENE_TEXT);
  });

  await test.step('the accuracy has the same digits as the coordinates', async () => {
    await expect(phone.getText(getPattern('alert.position.accuracy'))).toContainText('10');
  });
});
