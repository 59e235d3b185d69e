import contentDisposition from 'content-disposition';

/** Labels a reply as a file to save. Letter numbers put slashes in names, which no file may have. */
export function asDownload(reply, { name, mime }) {
  const fileName = name.replace(/[/\\]/g, '-');
  // Clients disagree on how to read a header's bytes past ASCII; the whole name travels encoded.
  const fallback = fileName.replace(/[^ -~]/gu, '_');
  return reply.type(mime).header('content-disposition', contentDisposition(fileName, { fallback }));
}
