import { sql } from 'kysely';
import { z } from 'zod';
import { ApiError } from '../errors.js';

export async function healthRoutes(app) {
  app.get(
    '/health',
    {
      config: { rateLimit: false },
      schema: { summary: 'Whether the server can answer', response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async () => {
      await sql`select 1`.execute(app.db).catch(() => {
        throw new ApiError(503, 'databaseDown', 'The database is not answering.');
      });
      return { status: 'ok' };
    },
  );
}
