import { MINUTE, Refusal } from '@warkat/rules';
import { access } from '../../http/access.js';
import { idParam } from '../../http/params.js';
import { changeLetter } from '../letters/change.js';
import { updateLetter } from '../letters/store.js';
import { downloadAttachment, reportOpening } from './download.js';
import { detachFiles } from './records.js';
import { sweepFiles } from './sweep.js';
import { uploadAttachment } from './upload.js';

const removeAttachment = changeLetter('detach', null, async (change) => {
  const events = await detachFiles(change, [idParam(change.request, 'no_access', 'attachmentId')]);
  if (!events.length) throw new Refusal('no_access');
  await updateLetter(change, {});
  return events;
});

export async function attachmentRoutes(app) {
  app.post('/letters/:id/attachments', access('member'), uploadAttachment);
  app.delete('/letters/:id/attachments/:attachmentId', access('member'), removeAttachment);
  app.get(
    '/attachments/:id',
    { ...access('member', { readsAsUser: true }), compress: false },
    downloadAttachment,
  );
  app.post('/attachments/:id/openings', access('member', { readsAsUser: true }), reportOpening);

  app.every(10 * MINUTE, async () => {
    await sweepFiles(app);
    await app.files.clearAbandoned();
  });
}
