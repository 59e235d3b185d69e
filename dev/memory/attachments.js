import {
  attachmentType,
  checkAction,
  DAY,
  invalid,
  isRegistered,
  LIMITS,
  parse,
  Refusal,
  uploadSchema,
  writesLetters,
} from '@warkat/rules';
import { member } from './access.js';
import { atomically, onLetter, record, revise } from './change.js';
import { newId } from './store.js';
import { showFile, viewOf } from './view.js';
import { sees } from './visibility.js';

/** A multipart body as an object, with its `file` read. */
export async function readForm(form) {
  const { file, ...fields } = Object.fromEntries(form);
  if (!(file instanceof Blob)) throw invalid({ file: 'required' });
  const bytes = new Uint8Array(await file.arrayBuffer());
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  const sha256 = Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return { file_name: file.name, ...fields, file: { bytes, sha256 } };
}

const findFile = (store, id) =>
  store.letters
    .all()
    .flatMap(({ files }) => files)
    .find((file) => file.id === id);
const isKept = (file) => file.state !== 'withdrawn';

export function announceFiles({ store, user, letter }, files) {
  for (const file of files) {
    if (letter.files.some(({ id }) => id === file.id)) continue;
    if (findFile(store, file.id)) throw invalid({ id: 'taken' });
    letter.files.push({ ...file, letter_id: letter.id, uploaded_by: user.id, state: 'pending' });
  }
  if (letter.files.filter(isKept).length > LIMITS.filesPerLetter)
    throw new Refusal('too_many_files');
}

/** A draft's file goes; the scan of a registered letter is only withdrawn. Gives how many there were. */
export function detachFiles(change, ids) {
  const { letter } = change;
  const leaving = letter.files.filter((file) => ids.includes(file.id) && isKept(file));
  for (const file of leaving) {
    if (isRegistered(letter) && file.sha256) file.state = 'withdrawn';
    else letter.files.splice(letter.files.indexOf(file), 1);
    record(change, 'file_removed', { note: file.file_name });
  }
  return leaving.length;
}

/** Without seeing a letter, its registrar may add scans for a day, and those announced at any time. */
function mayFinishUploading({ user, now }, letter, file) {
  if (letter?.unit_id !== user.unit_id || !isRegistered(letter)) return false;
  const isFresh = now - letter.created_at < DAY && !letter.holdings[user.unit_id].archived_at;
  return (letter.created_by === user.id && isFresh) || file?.uploaded_by === user.id;
}

function attach(change, { id, file_name, announced }, { bytes, sha256 }) {
  const { store, user, letter } = change;
  const known = letter?.files.find((file) => file.id === id);
  if (!sees(user, letter) && !mayFinishUploading(change, letter, known))
    throw new Refusal('no_access');
  if (!writesLetters(user)) throw new Refusal('not_allowed');
  const mime = attachmentType(bytes, bytes.length);
  if (known?.sha256 === sha256) return;
  if (known?.sha256) throw invalid({ id: 'taken' });

  if (!known || letter.unit_id !== user.unit_id) {
    checkAction('attach', user, viewOf(change, letter));
    if (announced) throw new Refusal('file_removed');
    announceFiles(change, [{ id, file_name }]);
    if (!isRegistered(letter) && letter.created_by !== user.id) revise(change);
  }
  const file = findFile(store, id);
  Object.assign(file, {
    state: 'stored',
    sha256,
    mime,
    size_bytes: bytes.length,
    uploaded_by: user.id,
  });
  store.bytes.set(sha256, bytes);
  record(change, 'file_added', { note: file.file_name });
}

function upload(call) {
  const { store, body, params } = call;
  if (!(body?.file?.bytes instanceof Uint8Array)) throw new Refusal('body_type');
  const fields = parse(uploadSchema, body);
  fields.id ??= newId();
  const id = atomically(call, params.id, (letter) => {
    attach({ ...call, letter }, fields, body.file);
    return fields.id;
  });
  const file = findFile(store, id);
  return file ? showFile(file) : { id };
}

/** The first and last byte that a Range header asks for, if it asks for one range. */
function rangeOf(header, size) {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header) ?? [];
  if (!first && !last) return undefined;
  const start = first ? Number(first) : Math.max(size - last, 0);
  const end = first && last ? Math.min(last, size - 1) : size - 1;
  if (start > end) throw new Refusal('bad_range');
  return [start, end];
}

function download({ store, user, params, headers }) {
  const file = findFile(store, params.id);
  if (file?.state !== 'stored' || !sees(user, store.letters.get(file.letter_id)))
    throw new Refusal('no_access');
  const range = rangeOf(headers.get('range'), file.size_bytes);
  const [start, end] = range ?? [0, file.size_bytes - 1];
  return {
    status: range ? 206 : 200,
    headers: {
      'content-type': file.mime,
      ...(range && { 'content-range': `bytes ${start}-${end}/${file.size_bytes}` }),
    },
    bytes: store.bytes.get(file.sha256).slice(start, end + 1),
  };
}

export const attachmentCalls = {
  'POST /letters/:id/attachments': member(upload),
  'DELETE /letters/:id/attachments/:file': onLetter('detach', null, (change) => {
    if (!detachFiles(change, [change.params.file])) throw new Refusal('no_access');
    revise(change);
  }),
  'GET /attachments/:id': member(download),
};
