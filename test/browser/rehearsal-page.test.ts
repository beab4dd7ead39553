import { RATE_LIMITS } from '@nearhand/domain/limits';
import { expect, type Page } from '@playwright/test';

import { TEST_ACCOUNTS } from '../../dev/protocol';
import { createIncident } from './support/api-steps';
import { test } from './support/fixtures';
import { SCENE } from './support/personas';
import { holdUntilVisible } from './support/steps';

const DESKTOP = { position: SCENE, permissions: [], viewport: { width: 1366, height: 800 } };

const getPanel = (page: Page, name: string) => page.getByRole('region', { name });
const getApp = (page: Page, name: string) => page.getByTitle(`${name}’s phone`).contentFrame();

test('the rehearsal page shows an alert on both phones', async ({ backend, createPhone }) => {
  const { page } = await createPhone(DESKTOP);
  const callerApp = getApp(page, 'Caller');
  const volunteerApp = getApp(page, 'Volunteer');
  const callerNetworkSwitch = getPanel(page, 'Caller').getByRole('switch', { name: 'Network' });
  const log = page.getByRole('log');
  await page.goto(backend.hubUrl);

  await test.step('the test logins put the volunteer in the caller’s group', async () => {
    await getPanel(page, 'Volunteer').getByRole('button', { name: 'Test login' }).click();
    await expect(volunteerApp.getByText('Ready for alerts')).toBeVisible();
    await getPanel(page, 'Caller').getByRole('button', { name: 'Test login' }).click();

    await expect(log).toContainText('Mail to caller@example.org');
    await expect
      .poll(() => backend.database.query('select * from test_memberships'))
      .toHaveLength(1);
  });

  await test.step('with its network off, the caller dials and drafts the text', async () => {
    await callerNetworkSwitch.click();
    await holdUntilVisible(
      callerApp.getByRole('button', { name: /^Emergency\./ }),
      callerApp.getByText('Volunteers not reached yet'),
    );

    await expect(log).toContainText('Call to 112');
    await expect(log).toContainText('Draft text to 112');
  });

  await test.step('with its network on, the caller reaches the volunteer', async () => {
    await callerNetworkSwitch.click();
    await volunteerApp.getByRole('button', { name: 'Accept' }).click();

    await expect(callerApp.getByText('1 km away')).toBeVisible();
    await expect(log).toContainText('Push to the volunteer');
  });
});

test('a test login cancels the alert that an earlier rehearsal left running', async ({
  backend,
  createPhone,
}) => {
  const { email, firstName } = TEST_ACCOUNTS.caller;
  await createIncident(await backend.createUser({ firstName }, email), SCENE);
  const { page } = await createPhone(DESKTOP);
  await page.goto(backend.hubUrl);

  await getPanel(page, 'Caller').getByRole('button', { name: 'Test login' }).click();

  await expect
    .poll(() => backend.database.query('select status from incidents'))
    .toEqual([{ status: 'cancelled' }]);
});

test('test logins are not rate-limited', async ({ backend }) => {
  for (let loginCount = 0; loginCount <= RATE_LIMITS.codesPerEmail.count; loginCount += 1) {
    const response = await fetch(`${backend.hubUrl}/sign-in-codes/caller`, { method: 'POST' });

    expect(await response.json()).toEqual({ code: expect.stringMatching(/^\d{6}$/) });
  }
});

test('the dev hub gives no sign-in code to another site', async ({ backend }) => {
  const response = await fetch(`${backend.hubUrl}/sign-in-codes/caller`, {
    method: 'POST',
    headers: { origin: 'https://example.org' },
  });

  expect(response.status).toBe(403);
});
