import {
  agendaSchema,
  checkAction,
  isConfidential,
  isRegistered,
  MINUTE,
  parse,
  Refusal,
} from '@warkat/rules';
import { sql } from '../../database/sql.js';
import { asDownload } from '../../http/download.js';
import { onThreads } from '../../worker-pool.js';
import { readOrganization } from '../admin/organization.js';
import { agendaBook } from '../books/entries.js';
import { bookSender, fileRoute } from '../books/send.js';
import { bookName } from '../books/words.js';
import { letterId, withLetter } from '../letters/change.js';
import { recordEvents } from '../letters/events.js';
import { recordOpening } from '../letters/openings.js';

const mime = 'application/pdf';

const FORMS = {
  'letter.pdf': {
    // Of a letter from an old book there is only its line in that book.
    exists: (letter) => !isRegistered(letter) && !letter.imported,
    name: ({ number }) => (number ? `Surat ${number}.pdf` : 'Konsep surat.pdf'),
  },
  'disposition-sheet.pdf': {
    exists: (letter) => letter.incoming,
    name: ({ number }) => `Lembar disposisi ${number}.pdf`,
  },
};

async function readOffice({ server, user }) {
  const [organization, unit] = await Promise.all([
    readOrganization(server.database),
    server.database.one(sql`select name from units where id = ${user.unit_id}`),
  ]);
  return { ...organization, ...server.time(), unitName: unit.name };
}

const releaseForPrint = (request, form) =>
  withLetter(request, { id: letterId(request) }, async (change) => {
    const { db, user, letter } = change;
    if (!letter) throw new Refusal('no_access');
    checkAction('print', user, letter);
    if (!form.exists(letter)) throw new Refusal('no_such_form');
    if (isConfidential(letter))
      await recordEvents(change, { kind: 'printed', note: form.name(letter) });
    await recordOpening(db, change, letter);
    return letter;
  });

export async function formRoutes(app) {
  const print = onThreads(app, new URL('printer.js', import.meta.url), {
    maxThreads: 1,
    idleTimeout: MINUTE,
  });
  const sendBook = bookSender(app, new URL('agenda-writer.js', import.meta.url), mime);

  for (const [path, form] of Object.entries(FORMS)) {
    app.get(`/letters/:id/${path}`, fileRoute, async (request, reply) => {
      const [letter, office] = await Promise.all([
        releaseForPrint(request, form),
        readOffice(request),
      ]);
      const bytes = Buffer.from(await print({ path, letter, office }));
      return asDownload(reply, { name: form.name(letter), mime }).send(bytes);
    });
  }

  app.get('/agenda.pdf', fileRoute, async (request, reply) => {
    const query = parse(agendaSchema, request.query);
    return sendBook(request, reply, {
      book: agendaBook(query),
      facts: { query, office: await readOffice(request) },
      name: `${bookName(query)}.pdf`,
    });
  });
}
