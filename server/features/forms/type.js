// Which font draws a character, how wide a text is, and where its lines break.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

function face(name) {
  let loaded;
  return () => {
    if (!loaded) {
      const bytes = readFileSync(resolve(name));
      loaded = { name, bytes, font: create(bytes) };
    }
    return loaded;
  };
}

// Arimo has Arial's measures. DejaVu adds symbols, Greek, Cyrillic and Arabic.
const family = (weight, fallback) => [
  ...['latin', 'latin-ext', 'vietnamese'].map((subset) =>
    face(`@fontsource/arimo/files/arimo-${subset}-${weight}-normal.woff`),
  ),
  face(`dejavu-fonts-ttf/ttf/${fallback}.ttf`),
];
const REGULAR = { faces: family(400, 'DejaVuSans'), glyphs: new Map() };
const BOLD = { faces: family(700, 'DejaVuSans-Bold'), glyphs: new Map() };

/** `{ face, width }` at size 1, or undefined when no font has the character. */
function glyphOf(character, bold) {
  const { faces, glyphs } = bold ? BOLD : REGULAR;
  if (!glyphs.has(character)) {
    const code = character.codePointAt(0);
    const found = faces.find((open) => open().font.hasGlyphForCodePoint(code))?.();
    if (!found) return undefined;
    const width = found.font.glyphForCodePoint(code).advanceWidth / found.font.unitsPerEm;
    glyphs.set(character, { face: found, width });
  }
  return glyphs.get(character);
}

const codeOf = (character) =>
  `[U+${character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}]`;

/** A character that no font has is printed as its code, so that the reader sees that it was there. */
const printable = (text, bold) =>
  text
    .replaceAll('\t', '    ')
    .replace(/[^\n -~]/gu, (character) =>
      glyphOf(character, bold) ? character : codeOf(character),
    );

export function widthOf(text, { size, bold }) {
  let width = 0;
  for (const character of printable(text, bold)) width += glyphOf(character, bold).width;
  return width * size;
}

/** A line as stretches of one font each. A space stays in its stretch, which keeps Arabic in order. */
export function runsOf(line, { bold }) {
  const runs = [];
  for (const character of printable(line, bold)) {
    const run = runs.at(-1);
    const found = glyphOf(character, bold).face;
    if (run && (run.face === found || character === ' ')) run.text += character;
    else runs.push({ face: found, text: character });
  }
  return runs;
}

/** Words that fit a line. A longer one is cut at its marks and, failing that, anywhere. */
function piecesOf(text, width, style) {
  const cut = (pattern) => (piece) =>
    widthOf(piece.trimEnd(), style) > width ? piece.split(pattern) : piece;
  return text
    .split(/(?<= )(?! )/)
    .flatMap(cut(/(?<=[/-])/))
    .flatMap(cut(/(?!\p{M})/u));
}

/** The lines of a text in a column. */
export function wrap(text, width, style) {
  return text.split('\n').flatMap((paragraph) => {
    const lines = [''];
    let used = 0;
    for (const piece of piecesOf(paragraph, width, style)) {
      if (used && used + widthOf(piece.trimEnd(), style) > width) {
        lines.push('');
        used = 0;
      }
      lines[lines.length - 1] += piece;
      used += widthOf(piece, style);
    }
    return lines.map((line) => line.trimEnd());
  });
}
