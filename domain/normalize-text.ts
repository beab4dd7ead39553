const DECIMAL_DIGIT = /\p{Nd}/u;

/** Unicode encodes every script's digits as consecutive runs of ten, starting at zero. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return String((codePoint - runStart) % 10);
}

/** Removes the direction marks and zero-width characters that come with pasted text. */
export function removeInvisibleMarks(text: string): string {
  return text.replace(/\p{Cf}/gu, '');
}

/** Reduces a typed code or phone number to ASCII digits, without spaces, dashes or marks. */
export function compactCode(text: string): string {
  return removeInvisibleMarks(text.normalize('NFKC'))
    .replace(/\p{Nd}/gu, toAsciiDigit)
    .replace(/[\s\p{Pd}\u2212]/gu, '');
}

/** Keeps joiners, which Persian spelling and emoji need, but no direction overrides. */
export function normalizeFreeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/(?!\u200C|\u200D)\p{Cf}/gu, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}
