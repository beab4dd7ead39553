import { computePinnedFontScale } from '../font-scale';

it.each([
  [320, 568, 1.4],
  [400, 844, 1.75],
  [844, 390, 1.4],
  [820, 1180, 2],
])('limits pinned text in a window of %d×%d to a scale of %d', (width, height, expected) => {
  expect(computePinnedFontScale(width, height)).toBeCloseTo(expected);
});
