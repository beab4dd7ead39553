import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 40;
const TIMEOUT_MS = 45_000;

/** Repeats `assertion` until it passes, and rethrows its last failure at the timeout. */
export async function waitForAssertion(assertion: () => unknown) {
  const deadline = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      await assertion();
      return;
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
