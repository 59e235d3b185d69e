import { object } from 'yup';
import { invalid, Refusal } from '../errors.js';
import { LIMITS } from '../limits.js';
import { CLASSIFICATIONS, DIRECTIONS, OUTGOING_DIRECTIONS, PRIORITIES } from '../vocabulary.js';
import {
  choice,
  comingDay,
  flag,
  id,
  ids,
  line,
  listOf,
  notBefore,
  paragraphs,
  pastDay,
  whole,
} from './fields.js';

const version = whole(0, 2 ** 31 - 1).required('required');
const note = paragraphs(LIMITS.note);

const content = {
  subject: line(LIMITS.subject).required('required'),
  classification: choice(CLASSIFICATIONS).required('required').default('ordinary'),
  priority: choice(PRIORITIES).required('required').default('normal'),
  summary: paragraphs(LIMITS.summary).default(null),
  body: paragraphs(LIMITS.body).default(null),
};

/** Compose. A draft needs only its subject. */
export const draftSchema = object({
  ...content,
  direction: choice(OUTGOING_DIRECTIONS).required('required'),
  recipient_unit_ids: ids(LIMITS.recipients).default([]),
  copy_unit_ids: ids(LIMITS.recipients).default([]),
  external_addressee: line(LIMITS.partyName).default(null),
  letter_date: pastDay(),
});

/** Register External Letter. */
export const registerSchema = object({
  ...content,
  direction: choice(['incoming_external']).required('required').default('incoming_external'),
  sender_external: line(LIMITS.partyName).required('required'),
  number: line(LIMITS.senderNumber).required('required'),
  letter_date: pastDay().required('required'),
  received_date: pastDay()
    .required('required')
    .test(notBefore('letter_date', 'before_letter_date')),
});

const comingFiles = listOf(
  object({
    id: id().required('required'),
    file_name: line(LIMITS.fileName).required('required'),
    size_bytes: whole(1, LIMITS.fileBytes).default(null),
  })
    .typeError('malformed')
    .required('malformed'),
  LIMITS.filesPerLetter,
).default([]);

/** What `POST /letters` carries beside the letter's own fields. */
export const creationSchema = object({
  id: id(),
  direction: choice(DIRECTIONS).required('required'),
  reply_to_id: id().default(null),
  // A letter that waited on a phone must not land in a unit that its author has moved to since.
  for_unit_id: id(),
  coming_files: comingFiles,
});

/** What `PATCH /letters/:id` carries beside the changed fields. */
export const revisionSchema = object({
  version,
  coming_files: comingFiles,
  removed_file_ids: ids(LIMITS.filesPerLetter).default([]),
});

export const versionSchema = object({ version });
export const returnSchema = object({ version, note: note.required('note_required') });
export const archiveSchema = object({ category_id: id().required('required'), note });
export const taskSchema = object({ disposition_id: id().required('required'), note });
export const uploadSchema = object({
  id: id(),
  file_name: line(LIMITS.fileName).required('required'),
  // Without this, a file whose announcement has been removed would pass for a new one.
  announced: flag().default(false),
});
export const openingSchema = object({
  seconds_ago: whole(0, 2 ** 31 - 1)
    .required('required')
    .default(0),
});
export const shareSchema = object({ attachment_id: id() });

export const disposeSchema = object({
  to_user_ids: ids(LIMITS.dispositionRecipients)
    .default([])
    .test(
      'someone',
      'recipient_required',
      (users, { parent }) => users.length > 0 || parent.to_unit_ids?.length > 0,
    ),
  to_unit_ids: ids(LIMITS.dispositionRecipients).default([]),
  instruction: paragraphs(LIMITS.instruction).required('required'),
  due_date: comingDay().default(null),
});

/** A draft's addressing with each unit once, and only the kind of addressee that its direction has. */
export function settleAddressing(draft) {
  const internal = draft.direction === 'internal';
  const recipients = new Set(internal ? draft.recipient_unit_ids : []);
  return {
    ...draft,
    external_addressee: internal ? null : draft.external_addressee,
    recipient_unit_ids: [...recipients],
    copy_unit_ids: [...new Set(draft.copy_unit_ids)].filter((unit) => !recipients.has(unit)),
  };
}

/** What a draft still lacks before it can be submitted or sent, as `{ field: fault }`. */
export function addressingFaults(draft) {
  if (draft.direction === 'internal') {
    return draft.recipient_unit_ids.length ? {} : { recipient_unit_ids: 'recipient_required' };
  }
  return draft.external_addressee?.trim() ? {} : { external_addressee: 'required' };
}

/** Throws unless a letter, as the server gives it, is complete enough to submit or send. */
export function checkReadyToSend(letter) {
  const faults = addressingFaults(letter);
  for (const { kind, active } of letter.recipients) {
    if (!active) faults[kind === 'to' ? 'recipient_unit_ids' : 'copy_unit_ids'] = 'unknown';
  }
  if (Object.keys(faults).length) throw invalid(faults);
  if (letter.attachments.some((file) => file.state === 'pending'))
    throw new Refusal('uploads_unfinished');
}
