const EXTENSIONS = { 'application/pdf': '.pdf', 'image/jpeg': '.jpg', 'image/png': '.png' };
const LONGEST_STEM = 100;

/**
 * A name that is one step of a path and valid in a URI. Letter numbers hold slashes, and iOS
 * tells a file's type by its extension alone.
 */
export function safeFileName(name, mime) {
  const stem = name
    .replace(/\.(pdf|jpe?g|png)$/i, '')
    .replace(/[^\w .,()-]+/g, '-')
    .replace(/^[ .-]+/, '')
    .slice(0, LONGEST_STEM);
  return `${stem || 'Warkat'}${EXTENSIONS[mime] ?? ''}`;
}
