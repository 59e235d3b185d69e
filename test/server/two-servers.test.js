import pMap from 'p-map';
import { expect, test } from 'vitest';
import { anotherServer, officeOfToday } from '../support/network.js';
import { outcomes, times } from '../support/outcomes.js';

const ascending = (numbers) => numbers.sort((a, b) => a - b);

test('200 letters, each approved three times at once through two servers, get exactly 1 to 200', async () => {
  const { opsClerk, opsHead, logClerk, addUser, storage } = await officeOfToday();
  const deputy = await addUser('deputy', 'head', opsHead.unit);
  const [first, second] = await Promise.all(times(2, () => anotherServer(storage)));
  const heads = [opsHead.via(first.send), opsHead.via(second.send), deputy.via(second.send)];
  const oneTo200 = times(200, (index) => index + 1);
  const letters = await pMap(oneTo200, () => opsClerk.submitLetter({ to: [logClerk.unit] }), {
    concurrency: 5,
  });

  const approvals = await pMap(
    letters,
    (letter) => outcomes(heads.map((head) => head.approve(letter))),
    {
      concurrency: 25,
    },
  );
  expect(approvals).toEqual(times(200, () => ({ ok: 1, wrong_state: 2 })));
  expect(
    ascending((await opsClerk.list('outbox')).map(({ number }) => parseInt(number, 10))),
  ).toEqual(oneTo200);
  expect(ascending((await logClerk.list('inbox')).map((letter) => letter.agenda_number))).toEqual(
    oneTo200,
  );
});
