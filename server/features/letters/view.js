// A letter as one unit sees it.
import { allowedActions, dispositionActions, keepUntil } from '@warkat/rules';
import { empty, jsonRow, jsonRows, sql } from '../../database/sql.js';
import { restOfThread } from './threads.js';
import { asUser, ownCopy } from './visibility.js';

const state = sql`case when c.archived_at is null then c.state else 'archived' end as state`;

/** What a list shows. Phones keep these for confidential letters too, so content stays out. */
export const rowColumns = sql`
  l.id, l.direction, ${state}, l.number, l.letter_date, l.subject, l.classification, l.priority,
  l.sender_unit_id, l.sender_unit_name, l.sender_external, l.external_addressee,
  l.first_recipient_name, l.recipient_count, l.version, l.updated_at,
  c.incoming, c.received_at, c.received_date, c.agenda_number, c.progress, c.revision,
  c.incoming and c.read_at is null as unread`;

export const attachmentColumns = sql`
  a.id, a.letter_id, a.file_name, a.size_bytes, a.sha256, a.uploaded_by, f.mime, f.page_count,
  case when a.withdrawn_at is not null then 'withdrawn' when a.sha256 is null then 'pending' else 'stored' end as state`;

const attachments = sql`
  select ${attachmentColumns} from attachments a left join files f using (sha256)
  where a.letter_id = l.id and (a.withdrawn_at is null or l.unit_id = me.unit_id) order by a.position`;

const recipients = sql`
  select r.unit_id, r.kind, coalesce(r.unit_name, u.name) as name, coalesce(r.unit_code, u.code) as code,
    u.active, case when theirs.id is not null then l.sent_at end as received_at, theirs.first_read_at as read_at
  from letter_recipients r join units u on u.id = r.unit_id
    left join copies theirs
      on l.unit_id = me.unit_id and theirs.letter_id = r.letter_id and theirs.unit_id = r.unit_id and theirs.incoming
  where r.letter_id = l.id order by r.position`;

const dispositions = sql`
  select d.id, d.delivery_id, d.from_unit_id, d.from_user, d.from_name, d.to_user, d.to_unit_id, d.to_name,
    d.instruction, d.due_date, d.state, d.created_at, d.done_at, d.report
  from dispositions d
  where d.letter_id = l.id and me.unit_id in (d.from_unit_id, d.to_unit_id) order by d.position`;

// Of another unit's event the viewer learns which unit and when, not who.
const events = sql`
  select e.id, e.letter_id, e.kind, e.note, e.changes, e.at, e.unit_id, e.unit_name,
    case when e.unit_id = me.unit_id or e.kind = 'sent' then e.actor_id end as actor_id,
    case when e.unit_id = me.unit_id or e.kind = 'sent' then e.actor_name end as actor_name
  from letter_events e
  where e.letter_id = l.id and (me.unit_id in (e.unit_id, e.shared_with) or e.kind = 'sent') order by e.position`;

const thread = sql`
  select t.id, t.number, t.subject, t.letter_date, ${state}, c.incoming,
    t.sender_unit_name, t.sender_external, t.external_addressee, t.first_recipient_name, t.recipient_count
  from (${restOfThread}) t cross join lateral (${ownCopy(sql`t.id`)}) c
  order by coalesce(t.sent_at, t.created_at), c.position`;

const category = sql`select id, code, name, retention_years from archive_categories where id = c.category_id`;

const history = sql`, ${jsonRows(events)} as events, ${jsonRows(thread)} as thread, ${jsonRow(category)} as category`;

/** One letter as JSON, or null when `me` may not see it. A `brief` one is enough to judge a change. */
export const letterJson = (letterId, { brief, seen } = {}) =>
  jsonRow(sql`
    select ${rowColumns}, l.summary, l.body, l.sender_unit_code, l.sent_at, l.reply_to_id, l.return_note,
      l.created_by, l.submitted_by, l.approved_by, l.signer_name, l.signer_rank, l.signer_post, l.signer_acting,
      l.unit_id = me.unit_id as own, l.import_key is not null as imported,
      case when c.incoming then c.id end as delivery_id, c.read_at, c.archived_at, c.category_id as archive_category_id,
      ${jsonRows(recipients)} as recipients, ${jsonRows(attachments)} as attachments,
      ${jsonRows(dispositions)} as dispositions ${brief ? empty : history}
    from (${ownCopy(letterId, seen)}) c join letters l on l.id = c.letter_id`);

const unitsOfKind = (letter, kind) =>
  letter.recipients.filter((unit) => unit.kind === kind).map((unit) => unit.unit_id);

/** Adds to letterJson's answer what the rules derive from it. */
export const present = (user, letter) => ({
  ...letter,
  recipient_unit_ids: unitsOfKind(letter, 'to'),
  copy_unit_ids: unitsOfKind(letter, 'copy'),
  reply_to_id: letter.thread?.some(({ id }) => id === letter.reply_to_id)
    ? letter.reply_to_id
    : null,
  keep_until: letter.category
    ? keepUntil(letter.letter_date, letter.category.retention_years)
    : null,
  dispositions: letter.dispositions.map((task) => ({
    ...task,
    actions: dispositionActions(user, letter, task),
  })),
  actions: allowedActions(user, letter),
});

/** The letter as `user` sees it, or null. Whoever hands it out also calls recordOpening. */
export async function loadLetter(db, user, id, options) {
  const { letter } = await db.one(
    sql`select ${letterJson(id, options)} as letter from ${asUser(user)}`,
  );
  return letter && present(user, letter);
}

/** Stands in for a letter that is now out of sight. Its number goes only to those who entered it. */
export async function loadReceipt(db, user, id) {
  const registered = await db.one(sql`
    select c.agenda_number, c.received_date, l.number, l.letter_date
    from letters l join copies c on c.letter_id = l.id and c.unit_id = l.unit_id
    where l.id = ${id} and l.unit_id = ${user.unit_id} and l.direction = 'incoming_external'
      and ${user.id} = any(array(
        select actor_id from letter_events where letter_id = l.id and kind in ('created', 'corrected')))`);
  return { id, receipt: true, ...registered, actions: [] };
}
