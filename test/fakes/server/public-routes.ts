import { codeRequestSchema, verifyRequestSchema } from '@nearhand/domain/contract/auth';
import { matchLanguage } from '@nearhand/domain/languages';
import { SIGN_IN_CODE_MAX_ATTEMPTS, SIGN_IN_CODE_TTL_MS } from '@nearhand/domain/limits';

import { buildProfile, createSession, findOrCreateUser } from './accounts';
import { getRateLimit } from './rate-limits';
import {
  ApiError,
  parseInput,
  type PublicRequest,
  replyJson,
  replyNoContent,
  type Routes,
} from './routing';

/** Codes count up from here, so that a test's deliberately wrong code is never right. */
const FIRST_SIGN_IN_CODE = 482_913;

export const publicRoutes: Routes<PublicRequest> = {
  'POST /auth/code': ({ state, body }) => {
    const { email, language = '' } = parseInput(codeRequestSchema, body);
    if (state.isMailFailing) throw new ApiError('mail_unavailable');
    getRateLimit(state, 'codesPerEmail', email).consume();

    const code = String(FIRST_SIGN_IN_CODE + state.mails.length);
    state.codesByEmail.set(email, { code, sentAt: state.clock.now(), wrongAttemptCount: 0 });
    state.mails.push({ to: email, code, language: matchLanguage([language]) });
    return replyNoContent();
  },

  'POST /auth/verify': ({ state, body }) => {
    const { email, code } = parseInput(verifyRequestSchema, body);
    const issued = state.codesByEmail.get(email);
    const isUsable =
      issued !== undefined &&
      state.clock.now() < issued.sentAt + SIGN_IN_CODE_TTL_MS &&
      issued.wrongAttemptCount < SIGN_IN_CODE_MAX_ATTEMPTS;
    if (!isUsable) throw new ApiError('sign_in_code_wrong');
    if (issued.code !== code) {
      issued.wrongAttemptCount += 1;
      throw new ApiError('sign_in_code_wrong');
    }
    state.codesByEmail.delete(email);
    const user = findOrCreateUser(state, email);
    return replyJson({ token: createSession(state, user), profile: buildProfile(state, user) });
  },

  'GET /country': ({ state }) => replyJson({ country: state.ipCountry }),

  'GET /health': () => replyJson({ status: 'ok' }),
};
