import {
  ACTIONS,
  allowedActions,
  checkAction,
  checkDispositionAction,
  CLASSIFICATIONS,
  dispositionActions,
} from '@warkat/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { always } from '../support/properties.js';

const among = fc.constantFrom;
const merged = (...parts) => fc.tuple(...parts).map((records) => Object.assign({}, ...records));

const users = fc.record({
  id: among('me'),
  unit_id: among('ours'),
  role: among('clerk', 'head', 'staff'),
  acting: fc.boolean(),
});
const tasks = merged(
  fc.record({ state: among('open', 'done', 'withdrawn') }),
  among(
    { from_unit_id: 'ours', to_user: 'me' },
    { from_unit_id: 'ours', to_user: 'colleague' },
    { from_unit_id: 'ours', to_unit_id: 'theirs' },
    { from_unit_id: 'theirs', to_unit_id: 'ours' },
  ),
);
const outgoing = merged(
  among({ direction: 'internal', own: true, incoming: false, unread: false, dispositions: [] }),
  fc.record({ state: among('draft', 'awaiting_approval', 'returned', 'sent', 'archived') }),
);
const incoming = fc.record({
  direction: among('internal', 'incoming_external'),
  own: fc.boolean(),
  incoming: among(true),
  unread: fc.boolean(),
  state: among('sent', 'archived'),
  dispositions: fc.array(tasks, { maxLength: 3 }),
});
const letters = merged(
  fc.oneof(outgoing, incoming),
  fc.record({ classification: among(...CLASSIFICATIONS), created_by: among('me', 'colleague') }),
);

function statusOf(check) {
  try {
    check();
    return 200;
  } catch ({ status }) {
    return status;
  }
}

/** Whenever `situation` holds, the user is offered nothing but these actions. */
const offersAtMost = (situation, actions) =>
  always(
    fc.tuple(users, letters).filter((pair) => situation(...pair)),
    ([user, letter]) => {
      expect(actions.split(' ')).toEqual(expect.arrayContaining(allowedActions(user, letter)));
    },
  );

test('what is offered is what is let through, and the rest gets a 403 or a 409', () => {
  const everOffered = new Set();
  always(users, letters, (user, letter) => {
    const offered = allowedActions(user, letter);
    for (const action of Object.keys(ACTIONS)) {
      expect(offered.includes(action) ? [200] : [403, 409]).toContain(
        statusOf(() => checkAction(action, user, letter)),
      );
    }
    offered.forEach((action) => everOffered.add(action));
  });
  expect(everOffered).toEqual(new Set(Object.keys(ACTIONS)));
});

test('a disposition is closed while it is open, by its recipient or by the unit that gave it', () => {
  always(users, letters, tasks, (user, letter, task) => {
    const offered = dispositionActions(user, letter, task);
    const passed = ['done', 'withdraw'].filter(
      (action) => statusOf(() => checkDispositionAction(action, user, letter, task)) === 200,
    );
    expect(offered).toEqual(passed);
    if (offered.length) expect(task.state).toBe('open');
    if (offered.includes('done')) expect(['me', 'ours']).toContain(task.to_user ?? task.to_unit_id);
    if (offered.includes('withdraw')) expect(task.from_unit_id).toBe('ours');
  });
});

test('staff only read, finish, print and delete a draft of their own', () => {
  offersAtMost((user) => user.role === 'staff' && !user.acting, 'read done print delete');
});

test('a submitted letter is locked', () => {
  offersAtMost(
    (_user, letter) => letter.state === 'awaiting_approval',
    'take_back approve return print',
  );
});

test('a sent letter never changes', () => {
  offersAtMost(
    (_user, letter) =>
      letter.state === 'sent' && !(letter.own && letter.direction === 'incoming_external'),
    'read dispose done withdraw reply archive print',
  );
});

test('an archived letter is read-only, but for its open tasks', () => {
  offersAtMost(
    (_user, letter) => letter.state === 'archived',
    'read done withdraw unarchive print',
  );
});

test("acting takes nothing away, adds only a head's decisions, and none on a confidential letter", () => {
  always(users, letters, (user, letter) => {
    const [usual, acting] = [false, true].map((acts) =>
      allowedActions({ ...user, acting: acts }, letter),
    );
    const gains =
      letter.classification === 'confidential'
        ? []
        : ['approve', 'return', 'dispose', 'done', 'withdraw'];
    expect(acting).toEqual(expect.arrayContaining(usual));
    expect([...usual, ...gains]).toEqual(expect.arrayContaining(acting));
  });
});
