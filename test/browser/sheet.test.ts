import { expect } from '@playwright/test';

import { test as baseTest } from './support/fixtures';
import { CALLER } from './support/personas';
import type { Phone } from './support/phone';
import { openTab } from './support/steps';

const test = baseTest.extend<{ phone: Phone }>({
  /** Shows the sheet that edits the first name. */
  async phone({ openSignedInPhone }, use) {
    const phone = await openSignedInPhone(CALLER);
    await openTab(phone, 'Settings');
    await phone.getButton(/^First name/).press('Enter');
    await expect(phone.page.getByRole('dialog', { name: 'First name' })).toBeVisible();
    await use(phone);
  },
});

test('a sheet takes the focus, and Escape returns it', async ({ phone }) => {
  await expect(phone.page.getByRole('textbox', { name: 'First name' })).toBeFocused();

  await phone.page.keyboard.press('Escape');

  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await expect(phone.getButton(/^First name/)).toBeFocused();
});

test('a press on the scrim closes a sheet', async ({ phone }) => {
  await phone.page.mouse.click(10, 10);

  await expect(phone.page.getByRole('dialog')).toBeHidden();
});
