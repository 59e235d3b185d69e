import { HOUR, SECOND } from '@warkat/rules';
import { access } from '../../http/access.js';
import { sweepFiles } from '../attachments/sweep.js';
import { mergePendingKeys } from '../search/pending-keys.js';
import { approveLetter, returnLetter, submitLetter, takeLetterBack } from './approval.js';
import { deleteDraft } from './drafts.js';
import { archiveLetter, markRead, recordSharing, unarchiveLetter } from './filing.js';
import {
  findDuplicates,
  listLetters,
  readBatch,
  readCounts,
  readLetter,
  readOpenings,
  recheckLetters,
} from './reading.js';
import { dropOldRetryKeys } from './retry-keys.js';
import { createLetter, reviseLetter } from './writing.js';

const member = access('member');
const reader = access('member', { readsAsUser: true });

export async function letterRoutes(app) {
  app.get('/counts', reader, readCounts);
  app.get('/letters', reader, listLetters);
  app.get('/letters/batch', reader, readBatch);
  app.post('/letters/recheck', reader, recheckLetters);
  app.get('/letters/duplicates', reader, findDuplicates);
  app.get('/letters/:id', reader, readLetter);
  app.get('/letters/:id/openings', member, readOpenings);

  app.post('/letters', member, createLetter);
  app.patch('/letters/:id', member, reviseLetter);
  app.delete('/letters/:id', member, async (request) => {
    const { id } = await deleteDraft(request);
    await sweepFiles(app);
    return { id, deleted: true };
  });

  app.post('/letters/:id/submit', member, submitLetter);
  app.post('/letters/:id/take-back', member, takeLetterBack);
  app.post('/letters/:id/return', member, returnLetter);
  app.post('/letters/:id/approve', member, approveLetter);
  app.post('/letters/:id/read', member, markRead);
  app.post('/letters/:id/archive', member, archiveLetter);
  app.post('/letters/:id/unarchive', member, unarchiveLetter);
  app.post('/letters/:id/share', member, recordSharing);

  app.every(SECOND, () => mergePendingKeys(app.database));
  app.every(HOUR, () => dropOldRetryKeys(app.database, app.time().now));
}
