import type { Browser } from '@playwright/test';

import { parseAddress, startTcpProxy } from '../../support/tcp-proxy';
import { launchChromium } from './chromium';
import type { TestBackend } from './test-backend';
import { EXPORT_API_URL, EXPORT_HUB_URL } from './web-export';

export interface SharedBrowser {
  browser: Browser;
  /** Sends new connections for the export's API and hub addresses to `backend`. */
  setBackend(backend: TestBackend): void;
  close(): Promise<void>;
}

/** Chromium's host mapping is fixed at launch, so it names proxies whose targets can change. */
export async function launchSharedBrowser(): Promise<SharedBrowser> {
  const apiProxy = await startTcpProxy();
  const hubProxy = await startTcpProxy();
  const browser = await launchChromium({
    [EXPORT_API_URL]: `http://127.0.0.1:${apiProxy.port}`,
    [EXPORT_HUB_URL]: `http://127.0.0.1:${hubProxy.port}`,
  });
  return {
    browser,
    setBackend({ apiUrl, hubUrl }) {
      apiProxy.setTarget(parseAddress(apiUrl));
      hubProxy.setTarget(parseAddress(hubUrl));
    },
    async close() {
      await browser.close();
      apiProxy.close();
      hubProxy.close();
    },
  };
}
