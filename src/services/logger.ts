export interface Logger {
  /** Records a failure that the app recovers from. `event` is a fixed name, never user data. */
  warn(event: string, error?: unknown): void;
}

/** Runs a device call whose failure must not stop the caller. Resolves with undefined on failure. */
export async function runSafely<Value>(
  logger: Logger,
  failureEvent: string,
  operation: () => Value | Promise<Value>,
): Promise<Value | undefined> {
  try {
    return await operation();
  } catch (error) {
    logger.warn(failureEvent, error);
    return undefined;
  }
}
