const EXTENSIONS = { 'application/pdf': '.pdf', 'image/jpeg': '.jpg', 'image/png': '.png' };
// File systems allow a name 255 bytes.
const STEM_BYTES = 250;

/**
 * A name that is one step of a path and valid in a URI. Letter numbers hold slashes, and iOS
 * tells a file's type by its extension alone.
 */
export function safeFileName(name, mime) {
  const stem = [
    ...name
      .replace(/\.(pdf|jpe?g|png)$/i, '')
      .replace(/[^\p{L}\p{N} _.,()-]+/gu, '-')
      .replace(/^[ .-]+/, ''),
  ];
  while (new TextEncoder().encode(stem.join('')).length > STEM_BYTES) stem.pop();
  return `${stem.join('') || 'Warkat'}${EXTENSIONS[mime] ?? ''}`;
}
