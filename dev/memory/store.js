import { invalid } from '@warkat/rules';

export const newId = () => crypto.randomUUID();

/** Records by id, in the order of their making. */
class Table extends Map {
  all = (wanted = () => true) => [...this.values()].filter(wanted);

  add(fields) {
    const record = { id: newId(), ...fields };
    this.set(record.id, record);
    return record;
  }

  /** The records with these ids. Refuses `field` unless each exists and is `wanted`. */
  named(field, ids, wanted = () => true) {
    const records = ids.map((id) => this.get(id));
    if (!records.every((record) => record && wanted(record))) throw invalid({ [field]: 'unknown' });
    return records;
  }
}

export function emptyStore() {
  let position = 0;
  return {
    units: new Table(),
    users: new Table(),
    categories: new Table(),
    namings: new Table(),
    sessions: new Table(),
    accessTokens: new Table(),
    refreshTokens: new Table(),
    // A letter holds its recipients, files, tasks and events, and each unit's `holdings` of it.
    letters: new Table(),
    bytes: new Map(),
    retryKeys: new Map(),
    counters: {},
    /** A text that sorts after every earlier one. */
    nextPosition: () => String(++position).padStart(12, '0'),
  };
}
