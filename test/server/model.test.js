// Random office days on the server and the in-memory stand-in at once. For more of them:
//   SEED=7 MODEL_DAYS=40 npx vitest run test/server/model.test.js
import { MINUTE } from '@warkat/rules';
import { expect, onTestFailed, test } from 'vitest';
import { evening, morning, openOffice, overtime, play, unproven } from '../support/model/days.js';
import { checkBooks, checkForms } from '../support/model/papers.js';

const DAYS = Number(process.env.MODEL_DAYS ?? 4);
const MOVES_A_DAY = 90;

test(
  'the server shows, refuses, signals and prints just what the model says',
  { timeout: 2 * DAYS * MINUTE },
  async () => {
    const day = await openOffice('2024-12-29');
    onTestFailed(() => console.error(`The last moves:\n${day.story.slice(-8).join('\n')}`));

    for (let passed = 1; passed <= DAYS; passed++) {
      await morning(day);
      for (let moves = 0; moves < MOVES_A_DAY; moves++) await play(day);
      if (passed < DAYS) await evening(day, 5);
    }
    await overtime(day);
    expect(unproven(day)).toEqual([]);

    await evening(day, day.fileIds.size);
    await checkBooks(day, Math.ceil(DAYS / 4));
    await checkForms(day, DAYS);
    if (process.env.SEED) console.table(day.tally);
  },
);
