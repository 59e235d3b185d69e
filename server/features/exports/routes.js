import { agendaSchema, listSchema, parse } from '@warkat/rules';
import { allOf, sql } from '../../database/sql.js';
import { agendaBook } from '../books/entries.js';
import { bookSender, fileRoute } from '../books/send.js';
import { bookName, BOX_WORDS, longDate } from '../books/words.js';
import { BOXES, narrowedBy } from '../letters/lists.js';
import { matchesSearch } from '../search/matching.js';

const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const archiveList = (query, today) => ({
  holds: allOf(BOXES.archive.holds, narrowedBy(query, today), query.q && matchesSearch(query.q)),
  order: sql`${BOXES.archive.day} desc, c.position desc`,
});

export async function exportRoutes(app) {
  const sendBook = bookSender(app, new URL('workbook-writer.js', import.meta.url), XLSX);

  app.get('/agenda.xlsx', fileRoute, async (request, reply) => {
    const query = parse(agendaSchema, request.query);
    return sendBook(request, reply, {
      book: agendaBook(query),
      facts: { box: query.box },
      name: `${bookName(query)}.xlsx`,
    });
  });

  app.get('/archive.xlsx', fileRoute, async (request, reply) => {
    const { today } = app.time();
    return sendBook(request, reply, {
      book: archiveList(parse(listSchema, request.query), today),
      facts: { box: 'archive' },
      name: `${BOX_WORDS.archive} - ${longDate(today)}.xlsx`,
    });
  });
}
