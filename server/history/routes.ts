import { historySchema } from '@nearhand/domain/contract/history';

import type { Context } from '../context';
import { type App, idParamsSchema, NO_CONTENT } from '../http/route-schemas';
import { deleteHistoryEntry, listHistory } from './history';

export function registerHistoryRoutes(app: App, context: Context): void {
  app.get(
    '/history',
    { schema: { summary: 'List own incidents and responses', response: { 200: historySchema } } },
    async ({ session }) => ({ entries: await listHistory(context, session.userId) }),
  );

  app.delete(
    '/history/:id',
    { schema: { summary: 'Delete an entry', params: idParamsSchema, response: NO_CONTENT } },
    async ({ session, params }, reply) => {
      await deleteHistoryEntry(context, session.userId, params.id);
      return reply.code(204).send();
    },
  );
}
