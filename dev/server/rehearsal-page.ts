import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';
import type { FastifyInstance } from 'fastify';

import { COLORS, type ColorToken } from '@/lib/theme/colors';

const PAGE_DIRECTORY = path.join(__dirname, '../rehearsal');

/** Declares each of the app's color tokens as a CSS variable. */
function buildColorSheet(): string {
  const declarations = (Object.keys(COLORS.light) as ColorToken[]).map(
    (token) => `--${token}: light-dark(${COLORS.light[token]}, ${COLORS.dark[token]});`,
  );
  return `:root { color-scheme: light dark; ${declarations.join(' ')} }`;
}

/** Bundles on every request, so that a reload shows an edit. */
export function registerRehearsalPage(hub: FastifyInstance, appUrl: string): void {
  async function bundleFile(fileName: string): Promise<string> {
    const { outputFiles } = await build({
      entryPoints: [path.join(PAGE_DIRECTORY, fileName)],
      bundle: true,
      minify: true,
      write: false,
      jsx: 'automatic',
      loader: { '.ttf': 'dataurl', '.png': 'dataurl' },
      define: { 'process.env.APP_URL': JSON.stringify(appUrl) },
    });
    return outputFiles.map(({ text }) => text).join('');
  }

  hub.get('/', async (_request, reply) =>
    reply.type('text/html').send(await readFile(path.join(PAGE_DIRECTORY, 'index.html'))),
  );
  hub.get('/main.js', async (_request, reply) =>
    reply.type('text/javascript').send(await bundleFile('main.tsx')),
  );
  hub.get('/styles.css', async (_request, reply) =>
    reply.type('text/css').send(buildColorSheet() + (await bundleFile('styles.css'))),
  );
}
