import { COLORS } from '../colors';

/** Relative luminance as WCAG defines it. */
function computeLuminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TEXT_ON_BACKGROUND_PAIRS = [
  ...[
    'content',
    'muted',
    'primary',
    'emergencyContent',
    'successContent',
    'warningContent',
  ].flatMap((text) => ['page', 'card', 'subtle'].map((background) => [text, background])),
  ['onPrimary', 'primary'],
  ['onEmergency', 'emergency'],
  ['onTest', 'test'],
  ['onSuccess', 'success'],
  ['emergencyContent', 'emergencySurface'],
  ['successContent', 'successSurface'],
  ['warningContent', 'warningSurface'],
];

describe.each(['light', 'dark'])('the %s scheme', (scheme) => {
  it.each(TEXT_ON_BACKGROUND_PAIRS)('gives %s on %s a contrast of 4.5:1', (text, background) => {
    const luminances = [text, background].map((token) => computeLuminance(COLORS[scheme][token]));
    const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });
});
