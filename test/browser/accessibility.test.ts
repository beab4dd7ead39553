import { expect, type Page } from '@playwright/test';

import { setColorScheme } from './support/display';
import { listAxeViolations, listSmallTargets } from './support/page-audits';
import { CALLER, SCENE } from './support/personas';
import { findRoute, listRoutes } from './support/routes';
import { openTab } from './support/steps';
import { ALL_TOURS } from './support/tours/all-tours';
import { test } from './support/tours/tour';

/** axe skips the contrast of text that is scrolled out of view. */
const TALL_VIEWPORT = { width: 390, height: 1400 };

async function expectAccessibleState(page: Page): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await setColorScheme(page, colorScheme);
    expect.soft(await listAxeViolations(page), `axe violations, ${colorScheme}`).toEqual([]);
  }
  expect.soft(await listSmallTargets(page), 'targets under 44 points').toEqual([]);
  await expect(page.getByRole('heading', { level: 1 })).toHaveCount(1);
}

test('the tours cover every route in src/app', () => {
  expect(new Set(ALL_TOURS.flatMap(({ routes }) => routes))).toEqual(new Set(listRoutes()));
});

test('a repeated audit of a document reports a new violation', async ({ createPhone }) => {
  const phone = await createPhone({ position: SCENE });
  const text = phone.getText('Hold one button');
  await phone.page.goto('/');
  await expect(text).toBeVisible();
  await listAxeViolations(phone.page);

  await text.evaluate((element) => element.style.setProperty('color', 'lightgray'));

  expect(await listAxeViolations(phone.page)).toEqual([expect.stringMatching(/^color-contrast:/)]);
});

for (const tour of ALL_TOURS) {
  test(`WCAG 2.2 AA holds in ${tour.name}, light and dark`, async ({ runTour }) => {
    const inspectedRoutes = new Set();

    await runTour(tour, {
      language: 'en',
      viewport: TALL_VIEWPORT,
      fontScale: 1,
      async checkState(page) {
        await expectAccessibleState(page);
        inspectedRoutes.add(findRoute(page.url()));
      },
    });

    expect(inspectedRoutes).toEqual(new Set(tour.routes));
  });
}

test('the document follows the screen and the settings', async ({ openSignedInPhone }) => {
  const phone = await openSignedInPhone(CALLER);
  const { page } = phone;

  await test.step('its title names the screen', async () => {
    await openTab(phone, 'Settings');

    await expect(page).toHaveTitle('Settings · Nearhand');
  });

  await test.step('its colors follow the chosen theme, not the system', async () => {
    await phone.getButton(/^Theme/).click();
    await page.getByRole('radio', { name: 'Dark' }).click();

    await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
    await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(10, 10, 10)');
  });

  await test.step('its language and direction follow the chosen language', async () => {
    await phone.getButton(/^Language/).click();
    await page.getByRole('radio', { name: 'العربية' }).click();

    await expect(page.locator('html')).toHaveAttribute('lang', 'ar');
    await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  });
});
