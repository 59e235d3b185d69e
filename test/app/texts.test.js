import { readdirSync, readFileSync } from 'node:fs';
import * as rules from '@warkat/rules';
import { expect, test } from 'vitest';
import { APP_ERRORS } from '../../src/constants/phone.js';
import en from '../../src/local/en.json';
import id from '../../src/local/id.json';

const entriesOf = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : entriesOf(text, `${prefix}${key}.`),
  );
const lacking = (keys) =>
  keys.filter((key) => key.split('.').reduce((texts, part) => texts?.[part], en) === undefined);
const under = (prefix, names) => names.map((name) => `${prefix}.${name}`);

test('Indonesian and English have the same keys, with the same placeholders', () => {
  const shape = (texts) =>
    entriesOf(texts).map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]);
  expect(shape(id)).toEqual(shape(en));
});

test('every refusal, field fault and word of the rules has a text', () => {
  expect(
    lacking([
      ...under('errors', [...Object.keys(rules.ERRORS), ...APP_ERRORS]),
      ...under('faults', Object.keys(rules.FIELD_ERRORS)),
      ...under('events', rules.EVENT_KINDS),
      ...under('role', rules.ROLES),
      ...under('state', rules.OUTBOX_STATES),
      ...under('direction', rules.DIRECTIONS),
      ...under('classification', rules.CLASSIFICATIONS),
      ...under('priority', rules.PRIORITIES),
    ]),
  ).toEqual([]);
});

test('every text that the app asks for by name exists', () => {
  const folder = new URL('../../src/', import.meta.url);
  const source = readdirSync(folder, { recursive: true })
    .filter((name) => /\.jsx?$/.test(name))
    .map((name) => readFileSync(new URL(name, folder), 'utf8'))
    .join();
  const named = (call) => [...source.matchAll(call)].map(([, name]) => name);
  const keys = [
    ...named(/\b(?:t|sheetOf)\(\s*'([\w.]+)'/g),
    ...under('questions', named(/\bconfirm\(\s*'(\w+)'/g)),
  ];
  expect(keys.length).toBeGreaterThan(100);
  expect(lacking(keys)).toEqual([]);
});

test.each([
  ['using.md', en],
  ['panduan.md', id],
])('%s names only labels that the app shows', (name, texts) => {
  const guide = readFileSync(new URL(`../../docs/${name}`, import.meta.url), 'utf8');
  const named = [...guide.replaceAll('\n', ' ').matchAll(/\b_(.+?)_\b/g)].flatMap(([, path]) =>
    path.split(' → '),
  );
  const shown = entriesOf(texts).map(([, text]) => text);
  expect(named.length).toBeGreaterThan(30);
  expect(named.filter((label) => !shown.includes(label))).toEqual([]);
});
