// Ways to spoil a call that would otherwise succeed. Each is a function from call to call.
import fc from 'fast-check';
import { asText } from './routes.js';

const ID = '00000000-0000-4000-8000-000000000000';

// prettier-ignore
const TRAPS = [
  undefined, null, true, 0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, '', ' ', '\0', 'a\0b', '\ud800', '\u0301', '%', '\\', "'", '"',
  '{', '(', '&|!:*', '../..', 'İß\ufdfa', '😀'.repeat(200), 'x'.repeat(5000), 'constructor', '__proto__', 'NaN',
  '9'.repeat(30), '00', 'ff', `ff.${'0'.repeat(32)}`, '0000-00-00', '0000-01-01.1', '2024-02-31', '2024-02-31.1', '9999-12-31',
  ID, [], [null], [[]], [{}], ['a', 'b'], [ID, ID], [{ id: ID, file_name: 'a' }, { id: ID, file_name: 'b' }],
  {}, { length: 1 }, { toString: 1 }, { constructor: null }, JSON.parse('{"__proto__":{"a":1}}'),
];
export const badValue = fc.oneof(
  { weight: 6, arbitrary: fc.noBias(fc.constantFrom(...TRAPS)) },
  fc.string({ unit: 'binary' }),
  fc.jsonValue(),
);

// prettier-ignore
const HEADERS = {
  authorization: ['Bearer', 'Bearer é', 'Basic YTpi'],
  'content-type': ['', ';', 'text/plain', 'application/json; charset=x', 'multipart/form-data', 'multipart/mixed; boundary=a',
    'multipart/form-data; boundary=', `multipart/form-data; boundary=${'b'.repeat(300)}`],
  'content-encoding': ['gzip'],
  'accept-encoding': ['br', '*;q=0', 'gzip;q=x', 'constructor'],
  'idempotency-key': ['é', 'k'.repeat(4000), 'same'],
  range: ['bytes=', 'bytes=-', 'bytes=-0', 'bytes=5-2', 'bytes=-999999', `bytes=0-${'9'.repeat(30)}`, '=1-2'],
  'x-forwarded-for': ['', ',,', 'é', fc.sample(fc.uuid(), 200).join('')],
  'x-forwarded-proto': ['gopher'],
};
const header = fc.noBias(
  fc.constantFrom(
    ...Object.entries(HEADERS).flatMap(([name, values]) =>
      values.map((value) => ({ [name]: value })),
    ),
  ),
);

const part = (name, more = '') =>
  `--edge\r\nContent-Disposition: form-data; ${name}${more}\r\n\r\n`;
// prettier-ignore
const multipart = fc.array(fc.constantFrom(
  part('name="file"; filename="a.pdf"'), part('name="file"; filename=""'), part(`name="file"; filename*=x''%`), part('name="file"'),
  part('name="id"'), part('name="__proto__"'), part(''), part('name="file_name"', '\r\nContent-Type: application/json'),
  part('name="file_name"', '\r\nContent-Type: text/plain; charset=x'), '%PDF-1.4\r\n', '{"a":\r\n', '\r\n', '--edge\r\n', '--edge--\r\n', '\0',
), { maxLength: 6 });

const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);
const json = fc.oneof(
  fc.json(),
  fc.constantFrom(
    '{',
    '\ufeff{}',
    nested(100_000),
    `{"subject":${nested(100_000)},"name":${nested(100_000)},"version":1}`,
    `"${'x'.repeat(2 ** 20)}"`,
  ),
);

const withBytes = (type) => (text) => (call) => ({
  ...call,
  file: undefined,
  body: Buffer.from(text),
  headers: { 'content-type': type },
});

export const withField = (place, name, value) => (call) => ({
  ...call,
  [place]: { ...call[place], [name]: value },
});

/** `[place, name]` of each field of a call. */
export const fieldsOf = (call) =>
  ['body', 'query'].flatMap((place) => Object.keys(call[place] ?? {}).map((name) => [place, name]));

/** `count` ways for each field of a call, and for its path, its headers, its body and its file. */
export function waysToSpoil(route, call, count, seed) {
  const inPath = fc.oneof(
    badValue.map((value) => encodeURIComponent(asText(value))),
    fc.constantFrom('%', '%ff'),
  );
  const kinds = [
    ...fieldsOf(call).map((field) => badValue.map((value) => withField(...field, value))),
    ...[...route.matchAll(/:(\w+)/g)].map(([, name]) =>
      inPath.map((value) => (sound) => ({ ...sound, [name]: value })),
    ),
    header.map((headers) => (sound) => ({ ...sound, headers })),
    json.map(withBytes('application/json')),
    multipart.map((pieces) => withBytes('multipart/form-data; boundary=edge')(pieces.join(''))),
  ];
  if (call.file) {
    const file = fc.record({ bytes: fc.uint8Array(), name: badValue.map(asText) });
    kinds.push(
      file.map((made) => (sound) => ({ ...sound, file: made })),
      ...Array(8).fill(kinds.at(-1)),
    );
  }
  return fc.sample(fc.tuple(...kinds), { numRuns: count, seed }).flat();
}
