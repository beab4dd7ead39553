import { type Browser, chromium } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Each starts a further renderer process for every browser context. */
const UNUSED_FEATURES = [
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Found no ${candidates.join(' or ')}. Put Chromium on PATH or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

/**
 * Connections to each key of `targetUrlsByUrl` go to its value. No other host name resolves, so
 * neither the page nor the browser itself can leave this machine.
 */
export function launchChromium(targetUrlsByUrl: Record<string, string>): Promise<Browser> {
  const resolverRules = [
    ...Object.entries(targetUrlsByUrl).map(
      ([url, targetUrl]) => `MAP ${new URL(url).host} ${new URL(targetUrl).host}`,
    ),
    'MAP * ~NOTFOUND',
    'EXCLUDE 127.0.0.1',
  ];
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-software-rasterizer',
      `--disable-features=${UNUSED_FEATURES.join(',')}`,
      '--no-proxy-server',
      `--host-resolver-rules=${resolverRules.join(',')}`,
    ],
  });
}
