import { givenSchema, parse } from '@warkat/rules';
import { access, sendJson } from '../../http/access.js';
import { disposeLetter, finishTask, withdrawTask } from './actions.js';
import { givenPage } from './lists.js';

export async function dispositionRoutes(app) {
  app.post('/letters/:id/dispose', access('member'), disposeLetter);
  app.post('/letters/:id/done', access('member'), finishTask);
  app.post('/letters/:id/withdraw', access('member'), withdrawTask);
  app.get(
    '/dispositions',
    access('member', { readsAsUser: true }),
    sendJson((request, { today }) => givenPage(parse(givenSchema, request.query), today)),
  );
}
