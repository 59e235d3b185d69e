import { Refusal } from './errors.js';
import { LIMITS } from './limits.js';

/** How much of a file's start tells its type. PDF readers accept a header this far in. */
export const SNIFF_BYTES = 1024;

// PDF comes last, since another kind of file may quote its marker.
const SIGNATURES = [
  { hex: /^ffd8ff/, mime: 'image/jpeg' },
  { hex: /^89504e470d0a1a0a/, mime: 'image/png' },
  { hex: /^.{8}66747970(6865|6d69|6d73)/, kind: 'HEIC' },
  { hex: /^504b0304/, kind: 'DOCX/XLSX/ZIP' },
  { hex: /^d0cf11e0/, kind: 'DOC/XLS' },
  { hex: /^(49492a00|4d4d002a)/, kind: 'TIFF' },
  { hex: /^52494646.{8}57454250/, kind: 'WebP' },
  { hex: /^47494638/, kind: 'GIF' },
  { hex: /^(..)*?255044462d/, mime: 'application/pdf' },
];

/** The type of an attachment, from its first bytes and never its name. Throws what is wrong. */
export function attachmentType(firstBytes, size) {
  if (size === 0) throw new Refusal('file_empty');
  if (size > LIMITS.fileBytes) throw new Refusal('file_too_large');
  const start = Array.from(firstBytes.subarray(0, SNIFF_BYTES), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  const { mime, kind } = SIGNATURES.find(({ hex }) => hex.test(start)) ?? {};
  if (mime) return mime;
  if (!kind) throw new Refusal('file_type');
  throw new Refusal('file_type', {
    message: `${kind} files are not accepted. Attach a PDF, JPEG or PNG.`,
    details: { kind },
  });
}
