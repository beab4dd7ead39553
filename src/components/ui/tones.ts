import type { ColorToken } from '@/lib/theme/colors';

/** The pairs of colors that mark a status. */
export const TONES = {
  neutral: { background: 'subtle', content: 'primary' },
  success: { background: 'successSurface', content: 'successContent' },
  warning: { background: 'warningSurface', content: 'warningContent' },
  emergency: { background: 'emergencySurface', content: 'emergencyContent' },
  test: { background: 'test', content: 'onTest' },
} as const satisfies Record<string, { background: ColorToken; content: ColorToken }>;

export type Tone = keyof typeof TONES;
