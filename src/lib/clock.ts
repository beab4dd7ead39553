export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** Returns a function that cancels the timer. Phones stop timers while the app is behind another. */
  setTimer(delayMs: number, callback: () => void): () => void;
}

/** Settles like `promise`, or resolves with `fallback` if `promise` is pending after `timeoutMs`. */
export function resolveWithin<Value, Fallback>(
  promise: Promise<Value>,
  options: { clock: Clock; timeoutMs: number; fallback: Fallback },
): Promise<Value | Fallback> {
  return new Promise((resolve, reject) => {
    const cancelTimer = options.clock.setTimer(options.timeoutMs, () => resolve(options.fallback));
    promise.then(resolve, reject).finally(cancelTimer);
  });
}
