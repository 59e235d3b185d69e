/** A server address as people type or paste it, made whole; null if it is not one that may be used. */
export function readAddress(text, { allowHttp } = {}) {
  const parts =
    /^(?:(https?):\/\/)?((?:[a-z\d.-]+|\[[a-f\d:]+\])(?::\d{1,5})?)(\/[\w.~%/-]*)?$/i.exec(
      text.trim(),
    );
  if (!parts) return null;
  const [, scheme = 'https', host, path = ''] = parts;
  if (scheme.toLowerCase() === 'http' && !allowHttp) return null;
  // One spelling for one server, since unsent work is filed under its address.
  const origin = `${scheme}://${host}`.toLowerCase().replace(/^(https:.*):443$/, '$1');
  return origin + path.replace(/\/+$/, '');
}
