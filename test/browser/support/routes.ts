import { readdirSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.join(__dirname, '../../../src/app');

/** Every screen in src/app, as `/` or `/request/[id]`. Layouts and `+not-found` draw none. */
export function listRoutes(): string[] {
  return readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /^[^_+].*\.tsx$/.test(path.basename(filePath)))
    .map((filePath) => filePath.replace(/\.tsx$/, '').split(path.sep))
    .map((segments) => segments.filter((name) => name !== 'index' && !name.startsWith('(')))
    .map((segments) => `/${segments.join('/')}`);
}

export function findRoute(url: string): string | undefined {
  const { pathname } = new URL(url);
  return listRoutes().find((route) =>
    new RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`).test(pathname),
  );
}
