import parseRange from 'range-parser';
import { later, openingSchema, parse, Refusal, SECOND } from '@warkat/rules';
import { jsonRow, sql } from '../../database/sql.js';
import { readAsUser } from '../../http/access.js';
import { asDownload } from '../../http/download.js';
import { idParam } from '../../http/params.js';
import { recordOpening } from '../letters/openings.js';
import { ownCopy } from '../letters/visibility.js';

const visibleFile = (id) =>
  jsonRow(sql`
    select a.id, a.file_name as name, f.sha256, f.mime, f.size_bytes as size,
      json_build_object('id', l.id, 'classification', l.classification) as letter
    from attachments a join files f using (sha256) join letters l on l.id = a.letter_id
    where a.id = ${id} and a.withdrawn_at is null and exists (${ownCopy(sql`a.letter_id`)})`);

const UNSATISFIABLE = -1;

/** The one range asked for. Several, or a malformed one, get the whole file, as HTTP allows. */
function rangeOf(request, reply, size) {
  const ranges = parseRange(size, request.headers.range ?? '', { combine: true });
  if (ranges === UNSATISFIABLE) {
    reply.header('content-range', `bytes */${size}`);
    throw new Refusal('bad_range');
  }
  return ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

async function findFile(request) {
  const file = JSON.parse(
    await readAsUser(request, () => visibleFile(idParam(request, 'no_access'))),
  );
  if (!file) throw new Refusal('no_access');
  return file;
}

/** A phone tells of a downloaded file that was opened on it, perhaps while it was offline. */
export async function reportOpening(request) {
  const file = await findFile(request);
  const { user, server } = request;
  const now = later(server.time().now, -parse(openingSchema, request.body).seconds_ago * SECOND);
  await recordOpening(server.database, { user, now }, file.letter, file.id);
  return {};
}

export async function downloadAttachment(request, reply) {
  const file = await findFile(request);
  const { user, server } = request;
  const range = rangeOf(request, reply, file.size);
  await recordOpening(server.database, { user, ...server.time() }, file.letter, file.id);

  const bytes = await server.files.read(file.sha256, range);
  if (range)
    reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${file.size}`);
  const length = range ? range.end - range.start + 1 : file.size;
  asDownload(reply, file).headers({
    'accept-ranges': 'bytes',
    'content-length': length,
    etag: `"${file.sha256}"`,
  });
  return bytes;
}
