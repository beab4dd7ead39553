import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';

import { isEmergencyNumber } from '../emergency-numbers';
import { compactCode } from '../normalize-text';
import type { ErrorCode } from './errors';

function parseTestNumber(text: string): { number: string } | { errorCode: ErrorCode } {
  const compacted = compactCode(text)
    .replace(/^tel:/i, '')
    .replace('(0)', '')
    .replace(/[()[\]./]/g, '');
  const international = compacted.replace(/^00/, '+');
  const parsed = parsePhoneNumberFromString(international, { extract: false });

  if (isEmergencyNumber(parsed?.nationalNumber ?? compacted.replace('+', ''))) {
    return { errorCode: 'test_number_emergency' };
  }
  if (/^\d/.test(international)) return { errorCode: 'test_number_not_international' };
  if (parsed?.ext !== undefined) return { errorCode: 'test_number_extension' };
  return parsed?.isValid() ? { number: parsed.number } : { errorCode: 'test_number_invalid' };
}

/** Accepts a full international number as people type it, and outputs E.164. */
export const testNumberSchema = z.string().transform((text, context) => {
  const result = parseTestNumber(text);
  if ('number' in result) return result.number;
  context.addIssue({ code: 'custom', message: result.errorCode });
  return z.NEVER;
});
