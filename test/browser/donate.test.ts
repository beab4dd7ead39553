import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { CALLER } from './support/personas';

test('a tip through the stand-in store ends in thanks', async ({ openSignedInPhone }) => {
  const donor = await openSignedInPhone(CALLER);
  await donor.getButton('Donate').click();

  await donor
    .getButton(/Give €/)
    .first()
    .click();

  await expect(donor.getHeading('Thank you')).toBeVisible();
});
