import { rm } from 'node:fs/promises';

import { findChromium } from './chromium';
import { serveDirectory } from './static-server';
import { exportWebApp } from './web-export';

export default async function serveWebExport() {
  // Fails before the export, which takes a minute.
  findChromium();
  const exportDirectory = await exportWebApp();
  const staticServer = await serveDirectory(exportDirectory);
  process.env.TEST_APP_URL = staticServer.url;
  return async () => {
    staticServer.close();
    await rm(exportDirectory, { recursive: true });
  };
}
