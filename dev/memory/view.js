// A letter as one user sees it. A unit's holding of it has an `outgoing` side, a `delivery` or both.
import { allowedActions, dispositionActions, isRegistered, keepUntil } from '@warkat/rules';
import { pick, sortedBy } from './answers.js';
import { eventsKnownTo, sees, tasksKnownTo } from './visibility.js';

/** Until the letter is sent, a recipient has the name that its unit has now. */
export function recipientsOf({ store, user }, letter) {
  return letter.recipients.map((recipient) => {
    const delivery =
      letter.unit_id === user.unit_id && letter.holdings[recipient.unit_id]?.delivery;
    return {
      ...pick(store.units.get(recipient.unit_id), 'name code active'),
      ...recipient,
      received_at: delivery?.received_at ?? null,
      read_at: delivery?.first_read_at ?? null,
    };
  });
}

/** `incoming` picks the side that is shown. */
export function rowOf(
  call,
  letter,
  incoming = Boolean(letter.holdings[call.user.unit_id].delivery),
) {
  const { user } = call;
  const { archived_at, revision, delivery } = letter.holdings[user.unit_id];
  const addressed = recipientsOf(call, letter).filter(({ kind }) => kind === 'to');
  const given = letter.tasks.filter((task) => incoming && task.from_unit_id === user.unit_id);
  return {
    ...pick(
      letter,
      `id direction number letter_date subject classification priority version updated_at
      sender_unit_name sender_external external_addressee`,
    ),
    ...pick(incoming && delivery, 'received_at received_date agenda_number'),
    state: archived_at ? 'archived' : letter.state,
    sender_unit_id: isRegistered(letter) ? null : letter.unit_id,
    first_recipient_name: addressed[0]?.name ?? null,
    recipient_count: addressed.length,
    incoming,
    unread: incoming && !delivery.read_at,
    progress: ['open', 'done'].find((state) => given.some((task) => task.state === state)) ?? null,
    revision,
  };
}

export const showFile = (file) =>
  pick(file, 'id letter_id file_name size_bytes sha256 uploaded_by mime page_count state');

const showTask = (task) =>
  pick(
    task,
    `id delivery_id from_unit_id from_user from_name to_user to_unit_id to_name
    instruction due_date state created_at done_at report`,
  );

const showEvent = (user, event) => ({
  ...pick(event, 'id letter_id kind note changes at unit_id unit_name'),
  ...pick(
    (event.unit_id === user.unit_id || event.kind === 'sent') && event,
    'actor_id actor_name',
  ),
});

function threadOf(call, letter) {
  const others = call.store.letters.all(
    (other) =>
      other.thread_id === letter.thread_id && other.id !== letter.id && sees(call.user, other),
  );
  return sortedBy(others, (other) => other.sent_at ?? other.created_at).map((other) =>
    pick(
      rowOf(call, other),
      `id number subject letter_date state incoming
      sender_unit_name sender_external external_addressee first_recipient_name recipient_count`,
    ),
  );
}

export function viewOf(call, letter) {
  const { store, user } = call;
  const { delivery, archived_at = null, category_id = null } = letter.holdings[user.unit_id];
  const own = letter.unit_id === user.unit_id;
  const category = store.categories.get(category_id);
  const recipients = recipientsOf(call, letter);
  const unitsNamed = (kind) =>
    recipients.flatMap((each) => (each.kind === kind ? each.unit_id : []));
  const thread = threadOf(call, letter);
  const view = {
    ...rowOf(call, letter),
    ...pick(
      letter,
      `summary body sender_unit_code sent_at return_note created_by submitted_by approved_by
      signer_name signer_rank signer_post signer_acting`,
    ),
    own,
    imported: false,
    delivery_id: delivery?.id ?? null,
    read_at: delivery?.read_at ?? null,
    archived_at,
    archive_category_id: category_id,
    category: category ? pick(category, 'id code name retention_years') : null,
    keep_until: category ? keepUntil(letter.letter_date, category.retention_years) : null,
    recipients,
    recipient_unit_ids: unitsNamed('to'),
    copy_unit_ids: unitsNamed('copy'),
    attachments: letter.files.filter((file) => own || file.state !== 'withdrawn').map(showFile),
    dispositions: tasksKnownTo(user, letter).map(showTask),
    events: eventsKnownTo(user, letter).map((event) => showEvent(user, event)),
    thread,
    reply_to_id: thread.find(({ id }) => id === letter.reply_to_id)?.id ?? null,
  };
  for (const task of view.dispositions) task.actions = dispositionActions(user, view, task);
  return { ...view, actions: allowedActions(user, view) };
}

/** The answer to a change: the letter, or a receipt if it is now out of the user's sight. */
export function outcomeOf(call, id) {
  const { store, user } = call;
  const letter = store.letters.get(id);
  if (sees(user, letter)) return viewOf(call, letter);
  const registered =
    letter?.unit_id === user.unit_id &&
    isRegistered(letter) &&
    letter.events.some(
      ({ kind, actor_id }) => actor_id === user.id && ['created', 'corrected'].includes(kind),
    );
  return {
    id,
    receipt: true,
    ...(registered && pick(rowOf(call, letter), 'agenda_number received_date number letter_date')),
    actions: [],
  };
}
