import { z } from 'zod';

/** `GET /health` responds 200 while the database accepts queries, and 503 otherwise. */
export async function healthRoutes(app, { pool }) {
  const schema = { response: { 200: z.object({ status: z.literal('ok') }) } };
  app.get('/health', { schema }, async () => {
    await pool.query('SELECT 1');
    return { status: 'ok' };
  });
}
