const LIGHT_COLORS = {
  page: '#FAFAFA',
  card: '#FFFFFF',
  subtle: '#F0F1F3',
  outline: '#E5E5E5',
  /** The border of an input or the track of a switch: 3:1 against `card`. */
  control: '#8A8A8A',
  content: '#171717',
  muted: '#575757',
  scrim: '#0A0A0A99',

  primary: '#334155',
  onPrimary: '#FFFFFF',

  emergency: '#DC2626',
  onEmergency: '#FFFFFF',
  emergencyContent: '#B91C1C',
  emergencySurface: '#FDE8E8',

  test: '#F59E0B',
  onTest: '#171717',
  testSurface: '#FEF0CF',

  success: '#2A7948',
  onSuccess: '#FFFFFF',
  successContent: '#22683C',
  successSurface: '#E6F4EB',

  warningContent: '#8A3F0B',
  warningSurface: '#FFF8E6',

  route: '#3B82F6',
  onRoute: '#FFFFFF',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  page: '#0A0A0A',
  card: '#171717',
  subtle: '#262626',
  outline: '#262626',
  control: '#737373',
  content: '#FAFAFA',
  muted: '#A8A8A8',
  scrim: '#000000B3',

  primary: '#CBD5E1',
  onPrimary: '#0F172A',

  emergency: '#DC2626',
  onEmergency: '#FFFFFF',
  emergencyContent: '#F98B8B',
  emergencySurface: '#361313',

  test: '#F59E0B',
  onTest: '#171717',
  testSurface: '#38270A',

  success: '#2A7948',
  onSuccess: '#FFFFFF',
  successContent: '#7BD69C',
  successSurface: '#12291B',

  warningContent: '#FCD34D',
  warningSurface: '#2A210C',

  route: '#3B82F6',
  onRoute: '#FFFFFF',
};

/** `onX` is text on the solid color `X`. `XContent` is text on `XSurface`, `card` or `page`. */
export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };
