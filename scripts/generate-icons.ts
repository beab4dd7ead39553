// Renders the app's icons from the mark's path into assets/images.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { MARK_PATH, MARK_SIZE } from '@/components/brand/mark-geometry';
import { COLORS } from '@/lib/theme/colors';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');

const BACKGROUNDS = {
  none: '',
  square: '<rect width="100%" height="100%"/>',
  roundedSquare: '<rect width="100%" height="100%" rx="22%"/>',
  circle: '<circle cx="50%" cy="50%" r="50%"/>',
};

interface IconOptions {
  sizePx: number;
  /** The mark's side as a fraction of `sizePx`. */
  markRatio: number;
  background: keyof typeof BACKGROUNDS;
}

const ICONS: Record<string, IconOptions> = {
  icon: { sizePx: 1024, markRatio: 0.68, background: 'square' },
  // Android's launchers may mask everything outside the central 61% of an adaptive icon.
  'adaptive-icon': { sizePx: 1024, markRatio: 0.46, background: 'none' },
  'monochrome-icon': { sizePx: 1024, markRatio: 0.46, background: 'none' },
  // Its own background lets one image serve the light and the dark splash screen.
  'splash-icon': { sizePx: 512, markRatio: 0.6, background: 'circle' },
  // Android draws only the alpha channel of a notification icon.
  'notification-icon': { sizePx: 96, markRatio: 0.96, background: 'none' },
  favicon: { sizePx: 48, markRatio: 0.8, background: 'roundedSquare' },
};

function renderIcon({ sizePx, markRatio, background }: IconOptions): Buffer {
  const { primary, onPrimary } = COLORS.light;
  const margin = (sizePx * (1 - markRatio)) / 2;
  const scale = (sizePx * markRatio) / MARK_SIZE;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" fill="${primary}">
      ${BACKGROUNDS[background]}
      <path d="${MARK_PATH}" fill="${onPrimary}" fill-rule="evenodd"
        transform="translate(${margin} ${margin}) scale(${scale})"/>
    </svg>`;
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
}

for (const [name, options] of Object.entries(ICONS)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), renderIcon(options));
}
