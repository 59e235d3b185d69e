import { sql } from '../database/sql.js';
import { access } from './access.js';

export async function healthRoute(app) {
  app.get('/health', access('public'), async () => {
    await app.database.one(sql`select 1`);
    return { status: 'ok' };
  });
}
