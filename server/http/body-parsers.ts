import { ApiError } from './api-error';
import type { App } from './route-schemas';

/** Accepts JSON, and an empty body under any content type: HTTP clients add one by default. */
export function registerBodyParsers(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();

  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') done(null, undefined);
      else parseJson(request, body, done);
    },
  );

  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) => {
    if (body === '') done(null, undefined);
    else done(new ApiError('invalid_input', { message: 'Content-Type: must be application/json' }));
  });
}
