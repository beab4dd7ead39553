import { MINUTE_MS } from '@nearhand/domain/duration';
import { expect } from '@playwright/test';

import { test as baseTest } from './support/fixtures';
import { CALLER, SCENE } from './support/personas';
import type { Phone } from './support/phone';
import { raiseAlert, waitForHome } from './support/steps';

const CHUNK_URL_PATTERN = /\/screens-\w+\.js$/;
const FAILURE_HEADING = 'This screen did not load';

const test = baseTest.extend<{ caller: Phone }>({
  /** Signed in, with the app not yet started. */
  async caller({ backend, createPhone }, use) {
    const session = await backend.createUser(CALLER.profile);
    await use(await createPhone({ position: SCENE, session, hasFakeClock: true }));
  },
});

const failChunkOnce = (phone: Phone) =>
  phone.page.route(CHUNK_URL_PATTERN, (route) => route.abort(), { times: 1 });

test('first aid opens offline once Home has preloaded the chunk', async ({ caller }) => {
  const chunkResponse = caller.page.waitForResponse(CHUNK_URL_PATTERN);
  await caller.page.goto('/');
  await (await chunkResponse).finished();
  await caller.page.context().setOffline(true);

  await caller.getButton('Instructions').click();
  await caller.getButton(/^First aid/).click();
  await caller.getButton(/^CPR for an adult/).click();

  await expect(caller.getHeading('CPR for an adult')).toBeVisible();
});

test('a signed-out phone calls the local number without the chunk', async ({ createPhone }) => {
  const phone = await createPhone({ position: SCENE });
  await failChunkOnce(phone);
  await phone.page.goto('/');
  await expect(phone.getHeading(FAILURE_HEADING)).toBeVisible();

  await phone.getButton('Call 112').click();

  await expect.poll(() => phone.dialedNumbers).toEqual(['112']);
});

test.describe('when the chunk has failed', () => {
  test.beforeEach(async ({ caller }) => {
    await failChunkOnce(caller);
    await caller.page.goto('/');
    await waitForHome(caller);
  });

  test('the alert takes a note', async ({ caller }) => {
    await raiseAlert(caller);

    await caller.getButton('Add a note').click();
    await caller.page.getByRole('textbox', { name: 'Note for volunteers' }).fill('Back yard');
    await caller.getButton('Send note').click();

    await expect(caller.getText('Your note: Back yard')).toBeVisible();
  });

  test('a retry opens the screen', async ({ caller }) => {
    await caller.getButton('Instructions').click();

    await caller.getButton('Try again').click();

    await expect(caller.getHeading('How Nearhand works')).toBeVisible();
  });

  test('a reconnect opens the screen', async ({ caller }) => {
    await caller.page.context().setOffline(true);
    await caller.getButton('Instructions').click();
    await expect(caller.getHeading(FAILURE_HEADING)).toBeVisible();

    await caller.page.context().setOffline(false);

    await expect(caller.getHeading('How Nearhand works')).toBeVisible();
  });
});

test.describe('while the chunk hangs', () => {
  test.beforeEach(async ({ caller }) => {
    let requestCount = 0;
    await caller.page.route(CHUNK_URL_PATTERN, async (route) => {
      requestCount += 1;
      if (requestCount > 1) await route.continue();
    });
    await caller.page.goto('/instructions', { waitUntil: 'commit' });
    await expect(caller.getButton('Call 112')).toBeVisible();
  });

  test('the loading screen dials', async ({ caller }) => {
    await caller.getButton('Call 112').click();

    await expect.poll(() => caller.dialedNumbers).toEqual(['112']);
  });

  test('a retry after the timeout opens the screen', async ({ caller }) => {
    await caller.page.clock.fastForward(MINUTE_MS);

    await caller.getButton('Try again').click();

    await expect(caller.getHeading('How Nearhand works')).toBeVisible();
  });

  test('a retry without a connection keeps the call on offer', async ({ caller }) => {
    await caller.page.clock.fastForward(MINUTE_MS);
    await caller.page.context().setOffline(true);

    await caller.getButton('Try again').click();
    await caller.getButton('Call 112').click();

    await expect.poll(() => caller.dialedNumbers).toEqual(['112']);
  });
});
