import contentDisposition from 'content-disposition';

/** Labels a reply as a file to save. Letter numbers put slashes in names, which no file may have. */
export const asDownload = (reply, { name, mime }) =>
  reply.type(mime).header('content-disposition', contentDisposition(name.replace(/[/\\]/g, '-')));
