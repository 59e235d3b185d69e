// Who may do what to a letter that they can see, as data.
// `letter` is the letter as its viewer's unit sees it; `user` is `{ id, role, unit_id, acting }`.
import { Refusal } from './errors.js';
import { CLASSIFICATIONS } from './vocabulary.js';

const anyone = () => true;
const isHead = (user) => user.role === 'head';
const isClerk = (user) => user.role === 'clerk';
const isAuthor = (user, letter) => letter.created_by === user.id;
export const isRegistered = (letter) => letter.direction === 'incoming_external';
const isEditable = (letter) => ['draft', 'returned'].includes(letter.state);
const isAwaiting = (letter) => letter.state === 'awaiting_approval';
const isCorrectable = (letter) => isRegistered(letter) && letter.own && letter.state === 'sent';
const isInInbox = (letter) => letter.incoming && letter.state === 'sent';
const takesFiles = (letter) => isEditable(letter) || isCorrectable(letter);

export const isConfidential = (letter) => letter.classification === 'confidential';

/** Clerks and heads write, register and archive letters. */
export const writesLetters = (user) => isClerk(user) || isHead(user);

/** An acting head leads on every letter but a confidential one. */
export const leads = (user, letter) =>
  isHead(user) || (Boolean(user.acting) && !isConfidential(letter));

export const lowersClassification = (from, to) =>
  CLASSIFICATIONS.indexOf(to) < CLASSIFICATIONS.indexOf(from);

const TASK_OWNERS = {
  done: (user, letter, task) =>
    task.to_user === user.id || (task.to_unit_id === user.unit_id && leads(user, letter)),
  withdraw: (user, letter, task) => task.from_unit_id === user.unit_id && leads(user, letter),
};

/** What this user may do now with one disposition: `done`, `withdraw`, both or neither. */
export const dispositionActions = (user, letter, task) =>
  Object.keys(TASK_OWNERS).filter(
    (action) => task.state === 'open' && TASK_OWNERS[action](user, letter, task),
  );

export function checkDispositionAction(action, user, letter, task) {
  if (!task || !TASK_OWNERS[action](user, letter, task)) throw new Refusal('not_allowed');
  if (task.state !== 'open') throw new Refusal('wrong_state');
}

const onSomeTask = (action) => ({
  who: (user, letter) =>
    letter.dispositions.some((task) => TASK_OWNERS[action](user, letter, task)),
  when: (letter, user) =>
    letter.dispositions.some((task) => dispositionActions(user, letter, task).includes(action)),
});

/** `who` failing is a 403, `when` failing a 409; `to` is the state that follows. */
export const ACTIONS = {
  edit: { who: writesLetters, when: isEditable, to: 'draft' },
  delete: { who: isAuthor, when: (letter) => letter.state === 'draft' },
  submit: { who: isClerk, when: isEditable, to: 'awaiting_approval' },
  take_back: {
    who: (user, letter) =>
      writesLetters(user) && (isAuthor(user, letter) || letter.submitted_by === user.id),
    when: isAwaiting,
    to: 'draft',
  },
  approve: {
    who: leads,
    when: (letter, user) => isAwaiting(letter) || (isEditable(letter) && isAuthor(user, letter)),
    to: 'sent',
  },
  return: { who: leads, when: isAwaiting, to: 'returned' },
  correct: { who: writesLetters, when: isCorrectable },
  attach: { who: writesLetters, when: takesFiles },
  detach: { who: writesLetters, when: takesFiles },
  read: { who: anyone, when: (letter) => letter.unread },
  dispose: { who: leads, when: isInInbox },
  done: onSomeTask('done'),
  withdraw: onSomeTask('withdraw'),
  reply: { who: writesLetters, when: isInInbox },
  archive: { who: writesLetters, when: (letter) => letter.state === 'sent' },
  unarchive: { who: isHead, when: (letter) => letter.state === 'archived' },
  print: { who: (user, letter) => isHead(user) || !isConfidential(letter), when: anyone },
};

export const allowedActions = (user, letter) =>
  Object.keys(ACTIONS).filter(
    (name) => ACTIONS[name].who(user, letter) && ACTIONS[name].when(letter, user),
  );

export function checkAction(name, user, letter) {
  if (!ACTIONS[name].who(user, letter)) throw new Refusal('not_allowed');
  if (!ACTIONS[name].when(letter, user)) throw new Refusal('wrong_state');
}
