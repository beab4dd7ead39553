import type { Session } from '@nearhand/domain/contract/auth';
import type { Coordinates } from '@nearhand/domain/geo';
import type { Browser, BrowserContextOptions, Locator, Page } from '@playwright/test';

import { type Recordings, startRecording } from './recordings';

const ACCURACY_M = 10;

export interface PhoneOptions extends BrowserContextOptions {
  position: Coordinates;
  /** Starts the app signed in. Without it, the app is freshly installed. */
  session?: Session;
  /** Lets the test advance `page.clock`, which otherwise runs at normal speed. */
  hasFakeClock?: boolean;
}

export interface Phone extends Recordings {
  page: Page;
  /** Delivers a new fix to every position watch. */
  refreshFix(): Promise<void>;
  getButton(name: string | RegExp): Locator;
  getHeading(name: string | RegExp): Locator;
  /** Ignores the screens behind the current one, and the stand-in overlay. */
  getText(text: string | RegExp): Locator;
}

/** What the web storage adapters hold after a sign-in. */
function buildStorageState(
  appUrl: string,
  { token, profile }: Session,
): BrowserContextOptions['storageState'] {
  const storedSession = { state: { profile, hasExpired: false }, version: 1 };
  const localStorage = [
    { name: 'nearhand.session-token', value: token },
    { name: 'nearhand.session', value: JSON.stringify(storedSession) },
  ];
  return { cookies: [], origins: [{ origin: appUrl, localStorage }] };
}

/** Creates a browser context of phone size. `phone.page.goto('/')` then starts the app. */
export async function createPhone(
  browser: Browser,
  appUrl: string,
  { position, session, hasFakeClock, ...contextOptions }: PhoneOptions,
): Promise<Phone> {
  const geolocation = { latitude: position.lat, longitude: position.lon, accuracy: ACCURACY_M };
  const context = await browser.newContext({
    baseURL: appUrl,
    viewport: { width: 390, height: 844 },
    // This region's number is 999, so a 112 on screen can only come from the position.
    locale: 'en-GB',
    permissions: ['geolocation', 'notifications'],
    geolocation,
    storageState: session && buildStorageState(appUrl, session),
    ...contextOptions,
  });
  if (hasFakeClock) await context.clock.install();
  const page = await context.newPage();
  return {
    ...(await startRecording(page)),
    page,
    refreshFix: () => context.setGeolocation(geolocation),
    getButton: (name) => page.getByRole('button', { name, exact: true }),
    getHeading: (name) => page.getByRole('heading', { name, exact: true }),
    getText: (text) => page.getByRole('main').getByText(text).filter({ visible: true }),
  };
}
