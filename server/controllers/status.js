import * as z from 'zod';
import { checkHealth } from '../services/health.js';
import { openRoute } from './http/route.js';

export async function statusRoutes(app) {
  app.get(
    '/health',
    openRoute('Whether the database answers', { reply: z.object({ status: z.literal('ok') }) }),
    () => checkHealth(app.context),
  );

  app.get('/openapi.json', openRoute('This description', { reply: z.looseObject({}) }), async () =>
    app.swagger(),
  );
}
