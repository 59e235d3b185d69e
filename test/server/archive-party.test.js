import { expect, test } from 'vitest';
import { office } from '../support/office.js';

test('the archive pages through the exchange with one unit, both ways, in its own order', async () => {
  const { opsHead, logHead, sdmHead, category, travelTo } = await office();
  const exchanged = new Set();
  for (const day of ['2024-12-30', '2024-12-31', '2025-01-02']) {
    await travelTo(`${day}T03:00:00Z`);
    for (let round = 0; round < 4; round += 1) {
      const withLogistics = [
        await opsHead.sendLetter({ to: [logHead.unit] }),
        await logHead.sendLetter({ to: [opsHead.unit] }),
        await opsHead.sendLetter({ to: [sdmHead.unit], copies: [logHead.unit] }),
        await logHead.dispose(await logHead.registerLetter(), { units: [opsHead.unit] }),
      ];
      const passedOn = await sdmHead.dispose(await opsHead.sendLetter({ to: [sdmHead.unit] }), {
        units: [logHead.unit],
      });
      for (const letter of [...withLogistics, passedOn]) await opsHead.archive(letter, category);
      for (const { id } of withLogistics) exchanged.add(id);
    }
  }

  for (const filter of [
    {},
    { year: 2024 },
    { from: '2024-12-31', direction: 'internal' },
    { category_id: category.id },
    { q: 'a' },
  ]) {
    const expected = (await opsHead.list('archive', filter)).filter(({ id }) => exchanged.has(id));
    expect(expected.length).toBeGreaterThan(20);
    expect(await opsHead.list('archive', { ...filter, unit_id: logHead.unit_id })).toEqual(
      expected,
    );
  }
});
