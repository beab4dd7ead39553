import { createFakeClock } from '@test/fakes/clock';

import { createDonationStore } from '../donation-store';
import { CARD_DURATION_MS, createOverlay } from '../overlay';

test('a purchase succeeds when its card times out', async () => {
  const clock = createFakeClock();
  const purchase = createDonationStore(createOverlay(clock)).buy('tip_small');
  await clock.advance(CARD_DURATION_MS);
  expect(await purchase).toBe('success');
});

test.each([
  ['Cancel', 'cancelled'],
  ['Fail', 'failed'],
])('the %s action gives the result %s', async (action, expectedResult) => {
  const overlay = createOverlay(createFakeClock());
  const purchase = createDonationStore(overlay).buy('tip_small');
  overlay.state.getState().cards[0]?.close(action);
  expect(await purchase).toBe(expectedResult);
});
