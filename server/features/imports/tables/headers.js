// Which column holds which field. A kind's `columns` gives each field its `names`, best first, and
// perhaps `vague` names, which count only if the column's values pass `fits`.
import { cleanLine, foldText } from '@warkat/rules';

const SHORT_FORMS = new Map(
  Object.entries({
    no: 'nomor',
    nmr: 'nomor',
    nomer: 'nomor',
    tgl: 'tanggal',
    srt: 'surat',
    kd: 'kode',
    thn: 'tahun',
  }),
);
const LONGEST_HEADER = 60;

/** A header without its letter case, marks, remarks in brackets, abbreviations and word order. */
export const keyOf = (header) =>
  foldText(
    String(header)
      .slice(0, LONGEST_HEADER)
      .replace(/([a-z])([A-Z])/g, '$1 $2'),
  )
    .replace(/(?<=.)\(.*?\)/g, '')
    .split(/[^\p{L}\d]+/u)
    .filter(Boolean)
    .map((word) => SHORT_FORMS.get(word) ?? word)
    .sort()
    .join(' ');

export const names = (list) => list.split(',').map((name) => keyOf(name.trim()));

/** Gives a function that counts the cells of a row which are headers of these columns. */
export function headerCounter(columns) {
  const known = new Set(
    Object.values(columns).flatMap((column) => [...column.names, ...(column.vague ?? [])]),
  );
  return ({ cells }) => cells.filter((cell) => cell && known.has(keyOf(cell))).length;
}

/** Whether `lower` only divides headers of `upper` that span columns, as Surat | Terima under Tanggal. */
export const dividesHeader = (upper, lower) =>
  lower.every((cell, index) => {
    if (!cell || cell === upper[index]) return true;
    const spanned = !upper[index] || (!upper[index + 1] && Boolean(lower[index + 1]));
    return spanned && !/[\d@]/.test(cell);
  });

/** Each column's `header` as shown, and the `keys` that it may be known by, best first. */
export function labelColumns(upper, lower = []) {
  let span = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    const [top, below] = [upper, lower].map((cells) => cleanLine(String(cells[index] ?? '')));
    span = top || span;
    if (!below || below === top) return { header: top, keys: [keyOf(top)] };
    const header = `${span} ${below}`.trim();
    return { header, keys: [keyOf(header), keyOf(below)] };
  });
}

/** `places` is `{ field: column index }`; `twice` is a header that two columns share, if there is one. */
export function placeFields(columns, labels, fits) {
  const places = {};
  const present = new Set(labels.flatMap(({ keys }) => keys));
  let twice;

  function place(field, name, accepts) {
    if (!present.has(name)) return false;
    for (const rank of [0, 1]) {
      const found = [...labels.keys()].filter(
        (index) =>
          labels[index].keys[rank] === name &&
          !Object.values(places).includes(index) &&
          accepts(index),
      );
      if (!found.length) continue;
      if (found.length > 1) twice = labels[found[0]].header;
      places[field] = found[0];
      return true;
    }
    return false;
  }

  for (const [field, column] of Object.entries(columns)) {
    if (column.names.some((name) => place(field, name, () => true))) continue;
    column.vague?.some((name) => place(field, name, (index) => fits(field, index)));
  }
  return { places, twice };
}
