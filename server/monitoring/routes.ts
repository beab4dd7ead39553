import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Context } from '../context';
import { type App, PUBLIC_ROUTE } from '../http/route-schemas';

export function registerHealthRoute(app: App, { database }: Context): void {
  app.get(
    '/health',
    {
      schema: {
        ...PUBLIC_ROUTE,
        summary: 'Check that the database answers',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await database.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  );
}
