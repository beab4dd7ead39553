import { errorBodySchema, isErrorCode } from '@nearhand/domain/contract/errors';
import type { TFunction } from 'i18next';

/** Words a failed request by its `code`, or by the server's `message` if the code is unknown. */
export function describeError(t: TFunction, error: unknown): string {
  const parsedError = errorBodySchema.safeParse(error);
  if (!parsedError.success) return t('errors.unexpected');
  const { code, message } = parsedError.data;
  return code === 'unreachable' || isErrorCode(code) ? t(`errors.${code}`) : message;
}

/** Words a form field's error. The contract's schemas put an error code in `message`. */
export function describeFieldError(
  t: TFunction,
  fieldError: { message?: string } | undefined,
): string | undefined {
  const message = fieldError?.message;
  return message !== undefined && isErrorCode(message) ? t(`errors.${message}`) : message;
}
