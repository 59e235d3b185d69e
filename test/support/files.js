/** Bytes that the server takes for a PDF. Different words make different files. */
export function somePdf(words = 'surat', size) {
  const start = new TextEncoder().encode(`%PDF-1.4\n% ${words}\n`);
  const bytes = new Uint8Array(size ?? start.length);
  bytes.set(start);
  return { bytes, name: 'scan.pdf' };
}
