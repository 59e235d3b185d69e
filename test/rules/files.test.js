import { ATTACHMENT_TYPES, attachmentType } from '@warkat/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { always } from '../support/properties.js';

const bytesOf = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1')));

function verdict(bytes, size = bytes.length) {
  try {
    return attachmentType(bytes, size);
  } catch ({ code, details }) {
    return details?.kind ?? code;
  }
}

test.each([
  ['image/jpeg', '\xff\xd8\xff\xe0'],
  ['image/png', '\x89PNG\r\n\x1a\n'],
  ['application/pdf', '%PDF-1.7'],
  ['HEIC', '\0\0\0\x18ftypheic'],
  ['HEIC', '\0\0\0\x1cftypmif1'],
  ['DOCX/XLSX/ZIP', 'PK\x03\x04'],
  ['DOC/XLS', '\xd0\xcf\x11\xe0'],
  ['TIFF', 'II*\0'],
  ['WebP', 'RIFF\n\0\0\0WEBP'],
  ['GIF', 'GIF89a'],
])('%s is known by its start, even if it quotes a PDF', (type, start) => {
  always(fc.uint8Array(), (rest) => {
    expect(verdict(bytesOf(start, rest, '%PDF-1.4'))).toBe(type);
  });
});

test("a PDF's marker may stand anywhere in its first 1,024 bytes", () => {
  always(fc.oneof(fc.nat(2000), fc.integer({ min: 1017, max: 1022 })), (offset) => {
    const expected = offset + '%PDF-'.length <= 1024 ? 'application/pdf' : 'file_type';
    expect(verdict(bytesOf('\n'.repeat(offset), '%PDF-1.4'))).toBe(expected);
  });
  expect(verdict(Buffer.from('0255044462d0', 'hex'))).toBe('file_type');
});

test('any other bytes are refused for their type', () => {
  always(fc.noBias(fc.uint8Array({ minLength: 1, maxLength: 1500, size: 'max' })), (bytes) => {
    expect(verdict(bytes)).toBe('file_type');
  });
});

test('a file holds from one byte to 20 MB', () => {
  const sized = (size) => verdict(bytesOf('%PDF-'), size);
  expect(ATTACHMENT_TYPES).toContain(sized(20 * 1024 * 1024));
  expect([sized(0), sized(20 * 1024 * 1024 + 1)]).toEqual(['file_empty', 'file_too_large']);
});
