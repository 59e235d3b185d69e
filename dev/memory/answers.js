import { LIMITS } from '@warkat/rules';

const asText = (status, type, text) => ({
  status,
  headers: { 'content-type': `${type}; charset=utf-8` },
  bytes: new TextEncoder().encode(text),
});

export const asJson = (value, status = 200) =>
  asText(status, 'application/json', JSON.stringify(value));
export const asPage = (status) => asText(status, 'text/html', `<h1>${status}</h1>`);

/** The fields of a record that `names` lists, with null for those that it lacks. */
export const pick = (record, names) =>
  Object.fromEntries(names.split(/\s+/).map((name) => [name, record?.[name] ?? null]));

const compare = (one, other) => (one < other ? -1 : Number(one > other));
export const sortedBy = (items, keyOf) =>
  [...items].sort((one, other) => compare(keyOf(one), keyOf(other)));

export const wholeList = (items) => ({ items, next_cursor: null });

/** The page after `cursor`, of items that each have a `cursor` to sort by. */
const pager = (direction) => (items, cursor) => {
  const rest = items
    .filter((item) => !cursor || compare(item.cursor, cursor) === direction)
    .sort((one, other) => direction * compare(one.cursor, other.cursor));
  const page = rest.slice(0, LIMITS.pageSize);
  return { items: page, next_cursor: rest.length > page.length ? page.at(-1).cursor : null };
};
export const risingPage = pager(1);
export const fallingPage = pager(-1);
