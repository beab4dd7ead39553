import { ApiError } from '@/api/api-error';

import { logger } from '../logger';

function captureEntry(error: unknown) {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  logger.warn('example_failed', error);
  return JSON.parse(warn.mock.lastCall.join());
}

it('logs the name, code and status of an error', () => {
  const error = new ApiError(429, { code: 'rate_limited', message: 'Try again later.' });

  expect(captureEntry(error)).toEqual({
    event: 'example_failed',
    error: { name: 'ApiError', code: 'rate_limited', status: 429 },
  });
});

it.each([
  ['message', new Error('Could not open geo:52.52000,13.40500')],
  ['property', Object.assign(new Error(), { headers: { Authorization: 'Bearer token' } })],
  ['thrown string', 'alex@example.org'],
])('omits personal data in a %s', (_, error) => {
  expect(JSON.stringify(captureEntry(error))).not.toMatch(/52\.52|Bearer|alex/);
});
