import { COLORS, type ColorScheme } from './colors';

const LIGHT_COLORS = {
  backdrop: '#E6EDF5',
  halo: '#F3F7FB',
  skyline: '#DBE4F0',
  scenery: '#D0DCEA',
  foliage: '#B7D6C6',
  /** Translucent, for outlines and for parts that are turned away from the light. */
  shade: '#1E293B26',
  /** Arrows and guide lines on the backdrop. */
  guide: COLORS.light.primary,

  ink: '#1E293B',
  slate: '#64748B',
  mist: '#DCE3EC',
  paper: '#FFFFFF',
  glass: '#B5D3F5',
  lamplight: '#FFF6DF',

  /** Only for the Emergency button and blood. */
  emergency: COLORS.light.emergency,
  /** Only for test mode. */
  test: COLORS.light.test,
  success: COLORS.light.success,
  route: COLORS.light.route,

  skinLight: '#F5CDB0',
  skinMedium: '#DDA276',
  skinDark: '#AD7250',
  hairBlack: '#2E2428',
  hairBrown: '#6F4630',
  hairGray: '#9BA1AC',
  clothGreen: '#3E9B69',
  clothBlue: '#7EACE6',
  clothViolet: '#9A86D4',
  clothNavy: '#3A4A66',
  clothStone: '#8C8A92',
};

export type IllustrationColor = keyof typeof LIGHT_COLORS;
type IllustrationColors = Record<IllustrationColor, string>;

/** People and objects keep their colors at night; their surroundings get darker. */
const DARK_COLORS: IllustrationColors = {
  ...LIGHT_COLORS,
  backdrop: '#293548',
  halo: '#36455C',
  skyline: '#3C4C66',
  scenery: '#455773',
  foliage: '#3D6660',
  shade: '#0B122033',
  guide: COLORS.dark.primary,
  ink: '#111927',
  mist: '#C8D2DF',
  paper: '#E9EEF5',
  hairBlack: '#1A1216',
  clothNavy: '#6A80A8',
  clothStone: '#A09EA6',
};

export const ILLUSTRATION_COLORS: Record<ColorScheme, IllustrationColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};
