import * as rules from '@warkat/rules';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { always, anyDay, pastedText } from '../support/properties.js';

const { cleanText, faultsOf, FIELD_ERRORS, parse, readFault, Refusal, settleAddressing } = rules;
const SCHEMAS = Object.entries(rules).filter(([name]) => name.endsWith('Schema'));
const today = '2024-02-14';
const ID = '3f0c8a52-6f1b-4c57-9a55-0d6f4c1e7b21';

// Some value here is right for each field of every schema.
const PLAUSIBLE = [
  ...[
    ID,
    today,
    'OPS',
    'kopi tubruk di beranda',
    'sari@polda.example',
    rules.DEFAULT_NUMBER_FORMAT,
  ],
  ...['internal', 'incoming_external', 'ordinary', 'normal', 'head', 'id', 'A4', 'inbox', 'open'],
  ...[5, '2024', true, [ID], [{ id: ID, file_name: 'scan.pdf' }]],
];
const AS_TYPED = /password|token|cursor/;

const { oddValue } = fc.letrec((tie) => ({
  oddValue: fc.oneof(
    { maxDepth: 2 },
    fc.constantFrom(
      ...PLAUSIBLE,
      null,
      '',
      ID.toUpperCase(),
      -1,
      1.5,
      1e21,
      '9'.repeat(400),
      'a'.repeat(5000),
    ),
    fc.jsonValue({ maxDepth: 2 }),
    pastedText,
    anyDay,
    fc.array(tie('oddValue'), { maxLength: 3 }),
    fc.dictionary(
      fc.constantFrom('id', 'file_name', 'length', 'constructor', 'toString', '__proto__'),
      tie('oddValue'),
      { maxKeys: 3 },
    ),
  ),
}));

function soundInput(schema) {
  const passes = (name, value) => !faultsOf(schema, { [name]: value }, { today })[name];
  return Object.fromEntries(
    Object.keys(schema.fields).map((name) => [
      name,
      PLAUSIBLE.find((value) => passes(name, value)),
    ]),
  );
}

function outcomeOf(schema, input) {
  try {
    return parse(schema, JSON.parse(JSON.stringify(input)), { today });
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

function expectCoded(schema, { status, code, fields, message }) {
  expect([status, code]).toEqual([400, fields ? 'invalid' : 'bad_request']);
  expect(message).not.toMatch(/^$|undefined/);
  for (const [name, fault] of Object.entries(fields ?? {})) {
    expect(Object.keys(schema.fields)).toContain(name);
    expect(Object.keys(FIELD_ERRORS)).toContain(readFault(fault).code);
  }
}

function expectClean(schema, value) {
  expect(Object.keys(schema.fields)).toEqual(expect.arrayContaining(Object.keys(value)));
  expect(parse(schema, value, { today })).toEqual(value);
  const tidy = (name, text) =>
    typeof text === 'string' && !AS_TYPED.test(name) ? cleanText(text) : text;
  expect(JSON.stringify(value, tidy)).toBe(JSON.stringify(value));
}

describe.each(SCHEMAS)('%s', (_name, schema) => {
  test('any JSON gives a clean value or a coded refusal', () => {
    const sound = soundInput(schema);
    const names = fc.constantFrom(...Object.keys(sound), 'constructor', '__proto__', 'state');
    const spoiled = fc
      .dictionary(names, oddValue, { maxKeys: 2 })
      .map((odd) => ({ ...sound, ...odd }));
    const ends = new Set();
    always(fc.oneof(oddValue, { arbitrary: spoiled, weight: 5 }), (input) => {
      const outcome = outcomeOf(schema, input);
      ends.add(outcome.status === 400);
      (outcome instanceof Refusal ? expectCoded : expectClean)(schema, outcome);
    });
    expect(ends.size).toBe(2);
  });
});

test('a limit counts the characters that are stored', () => {
  always(
    fc.integer({ min: 195, max: 205 }),
    fc.constantFrom('a', 'e\u0301', '🚓', 'a\0'),
    (length, character) => {
      const { subject } = faultsOf(
        rules.draftSchema,
        { subject: ` ${character.repeat(length)} ` },
        { today },
      );
      expect(subject).toBe(length > 200 ? 'too_long:200' : undefined);
    },
  );
});

test('a letter is dated, then received, by today; a task is due from today', () => {
  always(anyDay, anyDay, (letter_date, received_date) => {
    const faults = faultsOf(rules.registerSchema, { letter_date, received_date }, { today });
    expect(!faults.letter_date && !faults.received_date).toBe(
      letter_date <= received_date && received_date <= today,
    );
    expect(!faultsOf(rules.disposeSchema, { due_date: letter_date }, { today }).due_date).toBe(
      letter_date >= today,
    );
  });
});

test('a unit is addressed once, however often and in whatever letter case it is named', () => {
  const named = fc.array(
    fc.mixedCase(fc.constantFrom(...'abc').map((first) => first + ID.slice(1))),
  );
  always(named, named, (recipient_unit_ids, copy_unit_ids) => {
    const draft = parse(rules.draftSchema, {
      direction: 'internal',
      subject: 'Apel',
      recipient_unit_ids,
      copy_unit_ids,
    });
    const distinct = (...lists) => [...new Set(lists.flat().map((id) => id.toLowerCase()))];
    const settled = settleAddressing(draft);
    expect(draft.recipient_unit_ids).toEqual(distinct(recipient_unit_ids));
    expect([...settled.recipient_unit_ids, ...settled.copy_unit_ids]).toEqual(
      distinct(recipient_unit_ids, copy_unit_ids),
    );
  });
});
