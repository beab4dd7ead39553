import { expect, type Route } from '@playwright/test';

import { test as baseTest } from './support/fixtures';
import { CALLER, SCENE, SCENE_TEXT } from './support/personas';
import type { Phone } from './support/phone';
import { breakTextFields, openTab, raiseAlert, waitForHome } from './support/steps';
import { EXPORT_API_URL } from './support/web-export';

const test = baseTest.extend<{ caller: Phone }>({
  /** Signed in, with the app not yet started. Its region gives 112 without the borders. */
  async caller({ backend, createPhone }, use) {
    const session = await backend.createUser(CALLER.profile);
    await use(await createPhone({ position: SCENE, session, locale: 'en-DE' }));
  },
});

const URL_PATTERNS = {
  fonts: /\.ttf$/,
  'the lazy borders chunk': /\/country-\w+\.js$/,
  'the server': `${EXPORT_API_URL}/**`,
};

const FAULTS = {
  fail: (route: Route) => route.abort(),
  hang: () => undefined,
};

async function callFromOnboarding(phone: Phone) {
  await expect(phone.getHeading('Help is near at hand')).toBeVisible();
  await phone.getButton('Call 112').click();
}

for (const [resourceName, urlPattern] of Object.entries(URL_PATTERNS)) {
  for (const [faultName, applyFault] of Object.entries(FAULTS)) {
    test(`the hold dials when requests for ${resourceName} ${faultName} from the start`, async ({
      caller,
    }) => {
      let faultCount = 0;
      await caller.page.route(urlPattern, (route) => {
        faultCount += 1;
        return applyFault(route);
      });
      await caller.page.goto('/', { waitUntil: 'commit' });

      await raiseAlert(caller);

      await expect.poll(() => caller.dialedNumbers).toEqual(['112']);
      await expect(caller.getText(SCENE_TEXT)).toBeVisible();
      expect(faultCount).toBeGreaterThan(0);
    });
  }
}

test('the hold dials, in English, when the translation chunk fails', async ({
  backend,
  createPhone,
}) => {
  const session = await backend.createUser(CALLER.profile);
  const caller = await createPhone({ position: SCENE, session, locale: 'de-DE' });
  const html = await (await caller.page.request.get('/')).text();
  const isLazyChunk = ({ pathname }: URL) => pathname.endsWith('.js') && !html.includes(pathname);
  await caller.page.route(isLazyChunk, FAULTS.fail);
  await caller.page.goto('/');

  await raiseAlert(caller);

  await expect.poll(() => caller.dialedNumbers).toEqual(['112']);
});

test('a signed-out phone offers the call while the server hangs', async ({ createPhone }) => {
  const phone = await createPhone({ position: SCENE, locale: 'en-DE' });
  await phone.page.route(URL_PATTERNS['the server'], FAULTS.hang);
  await phone.page.goto('/');

  await callFromOnboarding(phone);

  await expect.poll(() => phone.dialedNumbers).toEqual(['112']);
});

test('a crashed screen offers the call', async ({ caller }) => {
  await caller.page.goto('/');
  await waitForHome(caller);
  await breakTextFields(caller);
  await openTab(caller, 'Test groups');
  await expect(caller.getHeading('Nearhand ran into a problem')).toBeVisible();

  await caller.getButton('Call 112').click();

  await expect.poll(() => caller.dialedNumbers).toEqual(['112']);
  // Removes the expected error, on which the fixture would fail the test.
  expect(caller.errors.splice(0)).toEqual([expect.stringContaining('render_failed')]);
});

test('the call is on offer when all stored data is corrupt', async ({ caller }) => {
  await caller.page.goto('/');
  await raiseAlert(caller);
  await expect.poll(() => caller.dialedNumbers).toEqual(['112']);
  await caller.page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) localStorage.setItem(key, '{"state":');
  });
  await caller.page.reload();

  await callFromOnboarding(caller);

  await expect.poll(() => caller.dialedNumbers).toEqual(['112', '112']);
});

test('the call is on offer when storage cannot be read', async ({ caller }) => {
  await caller.page.addInitScript(() => {
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Site data is blocked', 'SecurityError');
      },
    });
  });
  await caller.page.goto('/');

  await callFromOnboarding(caller);

  await expect.poll(() => caller.dialedNumbers).toEqual(['112']);
});

test.describe('after Home has loaded and the network is lost', () => {
  test.beforeEach(async ({ caller }) => {
    // A browser downloads the other screens right after it has rendered Home.
    const screensResponse = caller.page.waitForResponse(/\/screens-\w+\.js$/);
    await caller.page.goto('/');
    await waitForHome(caller);
    await (await screensResponse).finished();
    await caller.page.context().setOffline(true);
  });

  test('the alert opens and dials', async ({ caller }) => {
    await raiseAlert(caller);

    await expect.poll(() => caller.dialedNumbers).toEqual(['112']);
    await expect(caller.getButton('Call again')).toBeVisible();
  });

  test('the Instructions open', async ({ caller }) => {
    await caller.getButton('Instructions').click();
    await caller.getButton(/^Getting help/).click();

    await expect(caller.getHeading('Hold for 2 seconds')).toBeVisible();
  });
});
