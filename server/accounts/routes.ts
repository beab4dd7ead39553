import {
  codeRequestSchema,
  sessionSchema,
  verifyRequestSchema,
} from '@nearhand/domain/contract/auth';
import { profileSchema } from '@nearhand/domain/contract/profile';
import { profilePatchSchema } from '@nearhand/domain/contract/profile-patch';

import type { Context } from '../context';
import { type App, NO_CONTENT, PUBLIC_ROUTE } from '../http/route-schemas';
import { deleteAccount } from './delete-account';
import type { Mailer } from './mailer';
import { buildProfile, updateProfile } from './profile';
import { signOut } from './sessions';
import { sendSignInCode, verifySignInCode } from './sign-in';
import { getUser } from './users';

export function registerAuthRoutes(app: App, context: Context, mailer: Mailer): void {
  app.post(
    '/auth/code',
    {
      schema: {
        ...PUBLIC_ROUTE,
        summary: 'Mail a sign-in code',
        body: codeRequestSchema,
        response: NO_CONTENT,
      },
    },
    async ({ body, ip }, reply) => {
      await sendSignInCode(context, mailer, body, ip);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      schema: {
        ...PUBLIC_ROUTE,
        summary: 'Exchange a sign-in code for a session',
        body: verifyRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => verifySignInCode(context, body),
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'End this session', response: NO_CONTENT } },
    async ({ session }, reply) => {
      await signOut(context, session);
      return reply.code(204).send();
    },
  );
}

export function registerProfileRoutes(app: App, context: Context): void {
  app.get(
    '/me',
    { schema: { summary: 'Get the profile', response: { 200: profileSchema } } },
    async ({ session }) => buildProfile(context, await getUser(context.database, session.userId)),
  );

  app.patch(
    '/me',
    {
      schema: {
        summary: 'Change the profile',
        body: profilePatchSchema,
        response: { 200: profileSchema },
      },
    },
    async ({ session, body }) => buildProfile(context, await updateProfile(context, session, body)),
  );

  app.delete(
    '/me',
    { schema: { summary: 'End running alerts and erase the account', response: NO_CONTENT } },
    async ({ session }, reply) => {
      await deleteAccount(context, session.userId);
      return reply.code(204).send();
    },
  );
}
