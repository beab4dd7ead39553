import { clearTimeout, setTimeout } from 'node:timers';

class TimeoutError extends Error {}

/** Rejects after `timeoutMs`. The operation behind `promise` is not cancelled. */
export async function awaitWithTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new TimeoutError(`Timeout after ${timeoutMs} ms`)), timeoutMs);
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

interface PeriodicTask {
  intervalMs: number;
  run(): Promise<unknown>;
  onError(error: unknown): void;
}

/** Runs now, then `intervalMs` after each run. Returns a stop function that awaits the run. */
export function startPeriodicTask({ intervalMs, run, onError }: PeriodicTask): () => Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  let currentRun = runAndReschedule();

  async function runAndReschedule(): Promise<void> {
    await run().catch(onError);
    timer = setTimeout(() => {
      currentRun = runAndReschedule();
    }, intervalMs);
  }

  return async () => {
    await currentRun;
    clearTimeout(timer);
  };
}
