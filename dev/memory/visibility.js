// Who sees what. The server's SQL is tested against this, so it shares nothing with the server.

const isSecret = (letter) => letter.classification === 'confidential';

/** The dispositions that the user's unit gave or was given. */
export const tasksKnownTo = (user, letter) =>
  letter.tasks.filter((task) => [task.from_unit_id, task.to_unit_id].includes(user.unit_id));

export const eventsKnownTo = (user, letter) =>
  letter.events.filter((event) => event.kind === 'sent' || event.knownIn.includes(user.unit_id));

const speaksForUnit = (user, letter) => user.role === 'head' || (user.acting && !isSecret(letter));

/** The dispositions that are the user's to carry out, or were until they were done. */
export const tasksHeldBy = (user, letter) =>
  tasksKnownTo(user, letter).filter(
    ({ state, to_user, to_unit_id }) =>
      state !== 'withdrawn' &&
      (to_user === user.id || (to_unit_id === user.unit_id && speaksForUnit(user, letter))),
  );

/** The dispositions that the user follows up. */
export const tasksWatchedBy = (user, letter) =>
  letter.tasks.filter((task) => task.from_unit_id === user.unit_id && speaksForUnit(user, letter));

export function sees(user, letter) {
  if (user.role === 'admin' || !letter?.holdings[user.unit_id]) return false;
  if (!isSecret(letter) || user.role === 'head') return true;
  return letter.state === 'sent'
    ? tasksHeldBy(user, letter).length > 0
    : letter.created_by === user.id;
}

export const lettersSeen = ({ store, user }) => store.letters.all((letter) => sees(user, letter));
