const QUOTED_MAX_LENGTH = 60;

/** Quotes `text` from a file for a terminal: shortened, and with control characters escaped. */
export function quoteText(text: string): string {
  return JSON.stringify(
    text.length > QUOTED_MAX_LENGTH ? `${text.slice(0, QUOTED_MAX_LENGTH)}…` : text,
  );
}
