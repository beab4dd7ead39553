import {
  type CodeRequest,
  type Session,
  sessionSchema,
  type VerifyRequest,
} from '@nearhand/domain/contract/auth';
import { type Profile, profileSchema } from '@nearhand/domain/contract/profile';
import type { ProfilePatch } from '@nearhand/domain/contract/profile-patch';

import type { SendRequest } from './client';

export interface AccountApi {
  requestCode(body: CodeRequest): Promise<void>;
  verifyCode(body: VerifyRequest): Promise<Session>;
  signOut(): Promise<void>;
  getProfile(): Promise<Profile>;
  updateProfile(body: ProfilePatch): Promise<Profile>;
  deleteAccount(): Promise<void>;
}

export function createAccountApi(send: SendRequest): AccountApi {
  return {
    requestCode: (body) => send({ method: 'POST', path: '/auth/code', body, isPublic: true }),
    verifyCode: (body) =>
      send({ method: 'POST', path: '/auth/verify', body, schema: sessionSchema, isPublic: true }),
    signOut: () => send({ method: 'POST', path: '/auth/sign-out', body: {} }),
    getProfile: () => send({ method: 'GET', path: '/me', schema: profileSchema }),
    updateProfile: (body) => send({ method: 'PATCH', path: '/me', body, schema: profileSchema }),
    deleteAccount: () => send({ method: 'DELETE', path: '/me' }),
  };
}
