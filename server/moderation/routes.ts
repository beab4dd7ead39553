import type { Context } from '../context';
import { type App, idParamsSchema, NO_CONTENT } from '../http/route-schemas';
import { reportFalseAlarm } from './false-alarms';

export function registerFalseAlarmRoute(app: App, context: Context): void {
  app.post(
    '/incidents/:id/false-alarm',
    { schema: { summary: 'Report a false alarm', params: idParamsSchema, response: NO_CONTENT } },
    async ({ session, params }, reply) => {
      await reportFalseAlarm(context, session.userId, params.id);
      return reply.code(204).send();
    },
  );
}
