/** A fault that the operator can correct. Its message is printed without a stack trace. */
export class UsageError extends Error {}

export function describeCause(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  // A connection refused on several addresses is an AggregateError with an empty message.
  return message || String(code);
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof UsageError ? error.message : error);
  process.exit(1);
}
