import { MINUTE_MS } from '@nearhand/domain/duration';
import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { CALLER, SCENE } from './support/personas';

async function readRingProgress(page: Page): Promise<number> {
  const dashArray = await page.locator('circle[stroke-dasharray]').getAttribute('stroke-dasharray');
  const [filledLength, circumference] = String(dashArray).split(/[ ,]/);
  return Number(filledLength) / Number(circumference);
}

test('with reduced motion, the hold’s ring fills in steps', async ({ openSignedInPhone }) => {
  const phone = await openSignedInPhone({ ...CALLER, reducedMotion: 'reduce', hasFakeClock: true });
  await phone.page.clock.pauseAt(Date.now() + MINUTE_MS);
  await phone.getButton(/^Emergency/).focus();
  await phone.page.keyboard.down('Space');
  await expect(phone.getText('Keep holding')).toBeVisible();

  await phone.page.clock.runFor(900);

  await expect.poll(() => readRingProgress(phone.page)).toBeCloseTo(0.25);
});

test('with reduced motion, the metronome’s disc stops changing size', async ({ createPhone }) => {
  const phone = await createPhone({ position: SCENE });
  const scalingElements = phone.page.locator('[style*="scale("]');
  await phone.page.goto('/metronome');
  await phone.getButton('Start').click();
  await expect(scalingElements).toHaveCount(1);

  await phone.page.emulateMedia({ reducedMotion: 'reduce' });

  await expect(scalingElements).toHaveCount(0);
});
