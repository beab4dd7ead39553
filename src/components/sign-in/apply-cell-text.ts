import { SIGN_IN_CODE_LENGTH } from '@nearhand/domain/limits';
import { compactCode } from '@nearhand/domain/normalize-text';

/** Matches the end of a run of digits, because a paste can follow the digit already in the cell. */
const COMPLETE_CODE = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}(?!\\d)`);

/**
 * The sign-in code after the cell at `cellIndex` has changed to `cellText`. A complete code
 * replaces `code`. Any other edit clears the later cells: otherwise each keystroke of a correction
 * would submit a complete code and use up one of the few attempts.
 */
export function applyCellText(code: string, cellIndex: number, cellText: string): string {
  const compactText = compactCode(cellText);
  const completeCode = COMPLETE_CODE.exec(compactText);
  if (completeCode !== null) return completeCode[0];
  if (/\D/.test(compactText)) return code;
  return (code.slice(0, cellIndex) + compactText).slice(0, SIGN_IN_CODE_LENGTH);
}
