import { expect, type Locator } from '@playwright/test';

import type { Phone } from './phone';
import type { TestBackend } from './test-backend';

const getHoldButton = (phone: Phone): Locator => phone.getButton(/Hold for 2 seconds$/);

/** Germany's number shows that the app has a fix and has loaded the borders. */
export async function waitForHome(phone: Phone): Promise<void> {
  await expect(phone.getButton(/^Emergency\. Calls 112\./)).toBeVisible();
}

/** The last request of start-up. The app sends it once its stream is open. */
export async function waitForPushRegistration(phone: Phone): Promise<void> {
  await expect
    .poll(() => phone.requests.some(({ body }) => body?.includes('pushEndpoint')))
    .toBe(true);
}

/** Goes from a fresh install through Onboarding and Sign-in to Home. */
export async function signInWithMailedCode(
  phone: Phone,
  backend: TestBackend,
  firstName: string,
): Promise<void> {
  const { page } = phone;
  const email = `${firstName.toLowerCase()}@example.org`;
  await page.goto('/');
  await phone.getButton('Next').click();
  await phone.getButton('Next').click();
  await phone.getButton('Get started').click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await phone.getButton('Send code').click();
  await expect(phone.getHeading('Check your e-mail')).toBeVisible();
  await page
    .getByRole('textbox', { name: 'Code digit' })
    .first()
    .fill(backend.getSignInCode(email));
  await page.getByRole('textbox', { name: 'First name' }).fill(firstName);
  await phone.getButton('Continue').click();
  await waitForHome(phone);
  await waitForPushRegistration(phone);
}

export async function switchVolunteeringOn(phone: Phone): Promise<void> {
  await phone.page.getByRole('switch', { name: 'Volunteer as a first aider' }).click();
  await expect(phone.getText('Ready for alerts within 3 km')).toBeVisible();
}

export async function switchToTestMode(phone: Phone): Promise<void> {
  await phone.page.getByRole('radio', { name: 'Test' }).click();
  await expect(phone.getText('TEST MODE')).toBeVisible();
}

export async function openTab(phone: Phone, name: string): Promise<void> {
  await phone.page.getByRole('tab', { name }).click();
}

/** Holds until `result` appears, not for a fixed time, which a busy machine would cut short. */
export async function holdUntilVisible(button: Locator, result: Locator): Promise<void> {
  await button.hover();
  await button.page().mouse.down();
  await expect(result).toBeVisible();
  await button.page().mouse.up();
}

/** Holds the round button on Home, in either mode. */
export async function raiseAlert(phone: Phone): Promise<void> {
  await holdUntilVisible(getHoldButton(phone), phone.getHeading(/ in progress$/));
}

export async function cancelAlert(phone: Phone): Promise<void> {
  await phone.getButton('Cancel alert').click();
  await phone.getButton('Yes, cancel the alert').click();
  await expect(getHoldButton(phone)).toBeVisible();
}

/** Resolves once the server has confirmed the acceptance by assigning `expectedTask`. */
export async function acceptRequest(
  phone: Phone,
  expectedTask = 'Go to the patient',
): Promise<void> {
  await phone.getButton('Accept').click();
  await expect(phone.getHeading(expectedTask)).toBeVisible();
}

/** Makes every screen with a text field throw while it renders. */
export async function breakTextFields(phone: Phone): Promise<void> {
  await phone.page.evaluate(() => {
    const createElement = document.createElement.bind(document);
    document.createElement = (tagName: string) => {
      if (tagName === 'input') throw new Error('Injected render error');
      return createElement(tagName);
    };
  });
}
