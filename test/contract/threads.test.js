import { expect, test } from 'vitest';
import { onBoth } from '../support/backends.js';

onBoth((office) => {
  async function exchange() {
    const place = await office();
    const { opsHead, opsClerk, logHead, logClerk, sdmClerk, ops, logistics, sdm } = place;
    const letter = await opsHead.sendLetter({ to: [logistics, sdm] });
    const clerks = [opsClerk, logClerk, sdmClerk];
    const look = () => Promise.all(clerks.map((clerk) => clerk.open(letter)));
    let last = await look();

    /** The units in which the first letter has a higher revision than when this was last asked. */
    async function revisedIn() {
      const before = last;
      last = await look();
      return clerks
        .filter((_, index) => last[index].revision > before[index].revision)
        .map((clerk) => clerk.unit.code);
    }
    const reply = (fields) => logHead.draftLetter({ reply_to_id: letter.id, to: [ops], ...fields });
    return { ...place, letter, revisedIn, reply };
  }

  test('a reply raises the revision of its thread in the units that hold the reply', async () => {
    const { revisedIn, reply, logHead, opsClerk, category } = await exchange();
    const [draft, spare] = [await reply(), await reply()];
    expect(await revisedIn()).toEqual(['LOG']);
    await logHead.delete(`/letters/${spare.id}`);
    expect(await revisedIn()).toEqual(['LOG']);
    await logHead.approve(draft);
    expect(await revisedIn()).toEqual(['OPS', 'LOG']);
    await opsClerk.read(draft);
    expect(await revisedIn()).toEqual([]);
    await opsClerk.archive(draft, category);
    expect(await revisedIn()).toEqual(['OPS']);
  });

  test('no revision tells a clerk of a confidential reply', async () => {
    const { revisedIn, reply, logHead } = await exchange();
    await logHead.approve(await reply({ classification: 'confidential' }));
    let draft = await reply({ classification: 'confidential' });
    expect(await revisedIn()).toEqual([]);
    for (const classification of ['ordinary', 'confidential']) {
      draft = await logHead.edit(draft, { classification });
      expect(await revisedIn()).toEqual(['LOG']);
    }
  });

  test('replies that are written and sent at once all go', async () => {
    const { letter, reply, logHead, opsClerk } = await exchange();
    const drafts = await Promise.all(Array.from({ length: 8 }, () => reply()));
    await Promise.all(drafts.map((draft) => logHead.edit(draft).then(logHead.approve)));
    expect((await opsClerk.open(letter)).thread).toHaveLength(8);
  });
});
