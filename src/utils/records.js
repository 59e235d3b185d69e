export const same = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);

/** The fields of `values` that differ from `base`. */
export const changesIn = (values, base) =>
  Object.fromEntries(Object.entries(values).filter(([name, value]) => !same(value, base[name])));

/** A form's values: the fields of `blank`, taken from `record` where it has them. */
export const filledFrom = (record, blank) =>
  Object.fromEntries(Object.entries(blank).map(([name, empty]) => [name, record?.[name] ?? empty]));
