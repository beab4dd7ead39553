import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';

import { COLORS } from './src/lib/theme/colors';

const colors = Object.fromEntries(
  Object.keys(COLORS.light).map((name) => [name, `var(--${name})`]),
);

// In pixels, so that a larger browser font enlarges only text, as a phone's text size does.
const spacing = Object.fromEntries(
  Object.keys(defaultTheme.spacing).map((step) => [
    step,
    step === 'px' ? '1px' : `${Number(step) * 4}px`,
  ]),
);

export default {
  content: ['./src/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no types.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each of these unused plugins sets variables on every element, which slows a browser's styling.
  corePlugins: {
    backdropFilter: false,
    borderSpacing: false,
    boxShadow: false,
    contain: false,
    filter: false,
    fontVariantNumeric: false,
    gradientColorStops: false,
    ringWidth: false,
    scrollSnapType: false,
    transform: false,
  },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    spacing,
    borderRadius: { none: '0px', md: '6px', lg: '8px', xl: '12px', '3xl': '24px', full: '9999px' },
    extend: { maxWidth: { column: '600px' } },
  },
} satisfies Config;
