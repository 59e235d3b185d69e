// A paper letter from outside the organization.
import { lowersClassification, parse, Refusal, registerSchema } from '@warkat/rules';
import { insertRow, sql } from '../../database/sql.js';
import { differences } from '../../differences.js';
import { deliver, holdersOf, updateLetter } from './store.js';

export async function insertRegistered(change, row, fields) {
  const { db, user, today } = change;
  const { received_date, ...columns } = parse(registerSchema, fields, { today });
  const letter = { ...row, ...columns, state: 'sent' };
  await Promise.all([
    db.all(insertRow('letters', letter)),
    deliver({ ...change, letter }, [user.unit_id], received_date),
  ]);
  return { letter, events: [{ kind: 'created' }, { kind: 'received' }] };
}

export async function correctRegistered(change) {
  const { db, user, letter, request, today } = change;
  const corrected = parse(registerSchema, { ...letter, ...request.body }, { today });
  if (
    user.role !== 'head' &&
    lowersClassification(letter.classification, corrected.classification)
  ) {
    throw new Refusal('not_allowed', { fields: { classification: 'head_lowers' } });
  }
  const changes = differences(Object.keys(corrected), letter, corrected);
  if (!Object.keys(changes).length) return [];

  const { received_date, ...columns } = corrected;
  const [affects] = await Promise.all([
    holdersOf(change),
    updateLetter(change, columns),
    db.all(
      sql`update copies set received_date = ${received_date} where id = ${letter.delivery_id}`,
    ),
  ]);
  return [{ kind: 'corrected', changes, affects }];
}
