// Tells a table's rows from what offices write between and below them. A row is left out only on
// evidence, so that a half-filled one is reported and not lost.
import { isMonthName } from './dates.js';

const TOTAL = /^(sub ?|grand )?(jumlah|total)( \p{L}+){0,3}[\s:=\d.,]*(\p{L}+)?$/iu;
const REMARK =
  /^(#|\*|(catatan|keterangan|ket|nb|sumber|notes?|source)\s*:|(dicetak|diekspor|printed|exported|generated)\b)/i;
const SIGNING =
  /^(mengetahui|menyetujui|(dibuat|dikeluarkan|ditetapkan) (oleh|di)|a\.n\.|[\p{L} .]+, +[\d.]* *\p{L}+ \d{4}$)/iu;
const PERIOD = /^\W*(?:(?:bulan|bln|periode)\W+)?(\p{L}+)\W*(?:tahun\W+)?(?:\d{4})?\W*$/iu;

const filled = (row) => row.cells.filter(Boolean).map(String);

/** The row of 1, 2, 3, … that is printed under a header. */
export function numbersColumns(row) {
  const numbers = filled(row).map((text) => Number(/^[(-]?(\d+)[).]?$/.exec(text)?.[1]));
  return numbers.length > 1 && numbers.every((number, index) => number === numbers[0] + index);
}

function isHeading(texts) {
  const word = PERIOD.exec(texts.join(' '))?.[1];
  return Boolean(word) && (isMonthName(word) || /^tahun$/i.test(word));
}

/** `isRecord` says whether a row's values are surely meant as data, good or bad. */
export function withoutTrimmings(rows, isRecord) {
  const judged = rows.map((row) => {
    const texts = filled(row);
    const brief = texts.join(' ').length < 80;
    const total = brief && TOTAL.test(texts.join(' '));
    const record = !total && (row.counted || isRecord(row.values));
    const trimming = total || (!record && ((brief && isHeading(texts)) || REMARK.test(texts[0])));
    return { row, texts, record, trimming };
  });
  const lastRecord = judged.findLastIndex(({ record }) => record);
  let signing = false;

  return judged.flatMap(({ row, texts, record, trimming }, index) => {
    const setApart = row.afterBlank && lastRecord >= 0 && index > lastRecord;
    signing =
      !record && (signing || setApart || texts.some((text) => SIGNING.test(text.slice(0, 80))));
    return signing || trimming ? [] : row;
  });
}
