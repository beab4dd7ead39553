import { expect } from '@playwright/test';

import { createIncident } from './support/api-steps';
import { hideStandIns, setFontScale, SMALLEST_VIEWPORT } from './support/display';
import { test as baseTest } from './support/fixtures';
import {
  activateByKeyboard,
  MAX_TAB_PRESS_COUNT,
  tabToControl,
  typeByKeyboard,
} from './support/keyboard-steps';
import { buildVolunteer, CALLER, SCENE } from './support/personas';
import type { Phone, PhoneOptions } from './support/phone';
import { openTab } from './support/steps';

const EMAIL = 'caller@example.org';

const test = baseTest.extend<{ openLargeTextPhone(options: PhoneOptions): Promise<Phone> }>({
  /** Starts the app on the smallest phone, at 200% text. */
  async openLargeTextPhone({ createPhone }, use) {
    await use(async (options) => {
      const phone = await createPhone({ ...options, viewport: SMALLEST_VIEWPORT });
      await setFontScale(phone.page, 2);
      await phone.page.goto('/');
      await hideStandIns(phone.page);
      return phone;
    });
  },
});

test('a caller signs in, calls and cancels by keyboard at 200% text', async ({
  backend,
  openLargeTextPhone,
}) => {
  const caller = await openLargeTextPhone({ position: SCENE });
  const getField = (name: string) => caller.page.getByRole('textbox', { name }).first();
  const emergencyButton = caller.getButton(/^Emergency\. Calls 112/);
  await activateByKeyboard(caller.getButton('Next'));
  await activateByKeyboard(caller.getButton('Next'));
  await activateByKeyboard(caller.getButton('Get started'));
  await typeByKeyboard(getField('E-mail address'), `${EMAIL}\n`);
  await expect(caller.getHeading('Check your e-mail')).toBeVisible();
  await typeByKeyboard(getField('Code digit'), backend.getSignInCode(EMAIL));
  await typeByKeyboard(getField('First name'), 'Caller\n');

  await tabToControl(emergencyButton);
  await caller.page.keyboard.down('Space');
  await expect(caller.getHeading('Alert in progress')).toBeVisible();
  await caller.page.keyboard.up('Space');
  await activateByKeyboard(caller.getButton('Call again'));
  await expect.poll(() => caller.dialedNumbers).toEqual(['112', '112']);

  await activateByKeyboard(caller.getButton('Cancel alert'));
  await activateByKeyboard(caller.getButton('Yes, cancel the alert'));
  await expect(emergencyButton).toBeFocused();
});

test('a volunteer switches on, accepts and arrives by keyboard at 200% text', async ({
  backend,
  openLargeTextPhone,
}) => {
  const session = await backend.createUser({ firstName: 'Volunteer' });
  const volunteer = await openLargeTextPhone({ position: buildVolunteer(500).position, session });
  await activateByKeyboard(volunteer.page.getByRole('switch'), 'Space');
  await expect(volunteer.getText('Ready for alerts')).toBeVisible();

  await createIncident(await backend.createUser(CALLER.profile), SCENE);
  await activateByKeyboard(volunteer.getButton('Accept'));
  await expect(volunteer.getHeading('Go to the patient')).toBeVisible();
  await activateByKeyboard(volunteer.getButton('I’ve arrived'));

  await expect(volunteer.getText('You have arrived')).toBeVisible();
});

test('a new screen takes the focus, and Back returns it', async ({ openSignedInPhone }) => {
  const phone = await openSignedInPhone(CALLER);
  await activateByKeyboard(phone.getButton('Instructions'));
  await expect(phone.getHeading('How Nearhand works')).toBeVisible();
  await expect(phone.page.getByRole('main')).toBeFocused();

  await activateByKeyboard(phone.getButton('Back'));

  await expect(phone.getButton('Instructions')).toBeFocused();
});

test('Tab never reaches a hidden tab', async ({ openSignedInPhone }) => {
  const phone = await openSignedInPhone(CALLER);
  await openTab(phone, 'Settings');
  await openTab(phone, 'History');
  await expect(phone.getHeading('Nothing here yet')).toBeVisible();

  for (let count = 0; count < MAX_TAB_PRESS_COUNT; count += 1) {
    await phone.page.keyboard.press('Tab');

    expect(await phone.page.locator('[aria-hidden=true] :focus').count()).toBe(0);
  }
});
