export const senderOf = (letter) => letter.sender_unit_name ?? letter.sender_external;

/** Whom a letter is from or, if it is outgoing, whom it is for. */
export function partyOf(letter, t) {
  if (letter.incoming) return senderOf(letter);
  const name = letter.external_addressee ?? letter.first_recipient_name;
  if (!name) return t('letter.noRecipient');
  return t(letter.recipient_count > 1 ? 'letter.toMany' : 'letter.to', {
    name,
    n: letter.recipient_count - 1,
  });
}

/** Whether a task is the user's to finish. */
export const isMine = (task) => task.actions.includes('done');

/** A task's state, or `overdue`. */
export const standingOf = (task, today) =>
  task.state === 'open' && task.due_date && task.due_date < today ? 'overdue' : task.state;

/** The first few names, and how many more there are. */
export function fewNames(names, t, shown = 3) {
  const first = names.slice(0, shown).join(', ');
  return names.length > shown
    ? t('letter.andMore', { names: first, n: names.length - shown })
    : first;
}
