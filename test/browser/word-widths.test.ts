import { getTextDirection, LANGUAGES } from '@nearhand/domain/languages';
import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { SCENE } from './support/personas';
import { listUnbreakableSegments } from './support/translations';

/** A row's label at 200% text, and the room that the smallest phone gives it. */
const LABEL = { font: '32px Inter_600SemiBold', maxWidth: 234 };

/** Arabic uses the system font, whose widths differ between devices. */
const INTER_LANGUAGES = LANGUAGES.filter((language) => getTextDirection(language) === 'ltr');

test('every word fits a row at 200% text, or has a soft hyphen', async ({ createPhone }) => {
  const phone = await createPhone({ position: SCENE });
  await phone.page.goto('/');
  await expect(phone.getText('Next')).toHaveCSS('font-family', /Inter_600SemiBold/);

  const oversizedSegments = await phone.page.evaluate(
    ({ segments, font, maxWidth }) => {
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.font = font;
      return segments.filter((segment) => context.measureText(segment).width > maxWidth);
    },
    { ...LABEL, segments: INTER_LANGUAGES.flatMap(listUnbreakableSegments) },
  );

  expect(oversizedSegments).toEqual([]);
});
