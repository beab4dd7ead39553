import { idSchema } from '@nearhand/domain/contract/fields';
import {
  groupsSchema,
  joinedGroupSchema,
  joinRequestSchema,
  ownGroupSchema,
} from '@nearhand/domain/contract/groups';

import type { Context } from '../context';
import { type App, idParamsSchema, NO_CONTENT } from '../http/route-schemas';
import { listGroups, renewJoinCode } from './groups';
import { joinGroup, removeMember } from './memberships';

export function registerGroupRoutes(app: App, context: Context): void {
  app.get(
    '/groups',
    { schema: { summary: 'List own and joined test groups', response: { 200: groupsSchema } } },
    ({ session }) => listGroups(context.database, session.userId),
  );

  app.post(
    '/groups/join',
    {
      schema: {
        summary: 'Join a test group by its code',
        body: joinRequestSchema,
        response: { 200: joinedGroupSchema },
      },
    },
    ({ session, body }) => joinGroup(context, session.userId, body.code),
  );

  app.post(
    '/groups/:id/code',
    {
      schema: {
        summary: "Replace the code of one's own group",
        params: idParamsSchema,
        response: { 200: ownGroupSchema },
      },
    },
    ({ session, params }) => renewJoinCode(context.database, session.userId, params.id),
  );

  app.delete(
    '/groups/:id/members/:userId',
    {
      schema: {
        summary: 'Remove a member, or leave a group',
        params: idParamsSchema.extend({ userId: idSchema }),
        response: NO_CONTENT,
      },
    },
    async ({ session, params }, reply) => {
      await removeMember(context, session.userId, { groupId: params.id, userId: params.userId });
      return reply.code(204).send();
    },
  );
}
