import { expect, test } from 'vitest';
import { runSql } from '../support/database.js';
import { office, somePdf } from '../support/office.js';

const [PERMANENT, REPEATED] = ['23001', '23505'];

test('the database itself keeps records permanent, sent letters final and numbers unique', async () => {
  const { admin, opsHead, logHead, logStaff, sdm, storage } = await office();
  const draft = await opsHead.draftLetter({ to: [logHead.unit], classification: 'confidential' });
  await opsHead.attach(draft, somePdf());
  const { id: sent } = await opsHead.approve(draft);
  await logHead.dispose(draft, { people: [logStaff] });
  const registered = await opsHead.registerLetter();
  await opsHead.attach(registered, somePdf('pindaian'));
  await admin.patch(`/admin/units/${sdm.id}/counters`, { next_letter_number: 9 });
  await opsHead.draftLetter({ to: [sdm] });

  const sentColumns =
    'state, number_year, number_seq, approved_by, sent_at, signer_name, sender_unit_name';
  const refusals = {
    [`update letter_events set note = 'x'`]: PERMANENT,
    [`delete from letter_events`]: PERMANENT,
    [`truncate letter_events`]: PERMANENT,
    [`update admin_log set actor_name = 'x'`]: PERMANENT,
    [`delete from admin_log`]: PERMANENT,
    [`truncate admin_log cascade`]: PERMANENT,
    [`update openings set at = now()`]: PERMANENT,
    [`delete from openings`]: PERMANENT,
    [`delete from counter_raises`]: PERMANENT,
    [`delete from dispositions`]: PERMANENT,
    [`update number_counters set last_seq = 0`]: PERMANENT,
    [`update letters set body = 'x' where id = '${sent}'`]: PERMANENT,
    [`update letters set state = 'draft', number = null where id = '${sent}'`]: PERMANENT,
    [`delete from letters where id = '${sent}'`]: PERMANENT,
    [`delete from letters where id = '${registered.id}'`]: PERMANENT,
    [`truncate letters cascade`]: PERMANENT,
    [`delete from copies where letter_id = '${sent}'`]: PERMANENT,
    [`delete from letter_recipients where letter_id = '${sent}'`]: PERMANENT,
    [`insert into letter_recipients values ('${sent}', '${sdm.id}', 'to', 2)`]: PERMANENT,
    [`update attachments set file_name = 'x' where letter_id = '${sent}'`]: PERMANENT,
    [`update attachments set letter_id = '${sent}' where letter_id = '${registered.id}'`]:
      PERMANENT,
    [`delete from attachments where letter_id = '${sent}'`]: PERMANENT,
    [`update letters set number = 'x', (${sentColumns}) = (select ${sentColumns} from letters where id = '${sent}')
      where state = 'draft'`]: REPEATED,
  };
  const answers = {};
  for (const statement of Object.keys(refusals))
    answers[statement] = await runSql(storage, statement).then(
      () => 'done',
      (error) => error.code,
    );
  expect(answers).toEqual(refusals);
});
