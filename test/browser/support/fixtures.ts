import { expect, test as baseTest } from '@playwright/test';

import type { Persona } from './personas';
import { createPhone, type Phone, type PhoneOptions } from './phone';
import { launchSharedBrowser, type SharedBrowser } from './shared-browser';
import { waitForHome, waitForPushRegistration } from './steps';
import { startTestBackend, type TestBackend, type User } from './test-backend';
import { EXPORT_API_URL, EXPORT_HUB_URL } from './web-export';

interface Fixtures {
  appUrl: string;
  /** Each test has its own, because a real alert reaches every responder in the country. */
  backend: TestBackend;
  /** The test fails if this phone has a page error or contacts a host that is not ours. */
  createPhone(options: PhoneOptions): Promise<Phone>;
  /** Creates a user and their phone, and starts the app on Home. */
  openSignedInPhone(persona: Persona): Promise<Phone & { user: User }>;
}

interface WorkerFixtures {
  /** A worker's tests share one Chromium process, and no browser context. */
  sharedBrowser: SharedBrowser;
}

function listForeignUrls(phone: Phone, ownUrls: string[]): string[] {
  const ownHosts = [...ownUrls, EXPORT_API_URL, EXPORT_HUB_URL].map((url) => new URL(url).host);
  return phone.requests
    .map(({ url }) => url)
    .filter((url) => !ownHosts.includes(new URL(url).host));
}

export const test = baseTest.extend<Fixtures, WorkerFixtures>({
  sharedBrowser: [
    async ({}, use) => {
      const sharedBrowser = await launchSharedBrowser();
      await use(sharedBrowser);
      await sharedBrowser.close();
    },
    { scope: 'worker' },
  ],

  appUrl: String(process.env.TEST_APP_URL),

  async backend({ appUrl }, use) {
    const backend = await startTestBackend(appUrl);
    await use(backend);
    await backend.close();
  },

  async createPhone({ appUrl, backend, sharedBrowser }, use) {
    const { browser, setBackend } = sharedBrowser;
    setBackend(backend);
    const phones: Phone[] = [];
    await use(async (options) => {
      const phone = await createPhone(browser, appUrl, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(
      phones.flatMap(({ errors }) => errors),
      'page errors',
    ).toEqual([]);
    expect(
      phones.flatMap((phone) => listForeignUrls(phone, [appUrl, backend.hubUrl])),
      'requests to other hosts',
    ).toEqual([]);
  },

  async openSignedInPhone({ backend, createPhone }, use) {
    await use(async ({ profile, ...options }) => {
      const user = await backend.createUser(profile);
      const phone = await createPhone({ ...options, session: user });
      await phone.page.goto('/');
      await waitForHome(phone);
      await waitForPushRegistration(phone);
      return { ...phone, user };
    });
  },
});
