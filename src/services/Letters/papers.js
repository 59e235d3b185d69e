// The forms and spreadsheets that the server makes: `{ url, params, name, mime }`.

const PDF = 'application/pdf';
export const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const FIRST_BYTES = { [PDF]: '%PDF', [XLSX]: 'PK' };

export function paper(url, title, params) {
  const extension = url.split('.').pop();
  return { url, params, name: `${title}.${extension}`, mime: extension === 'pdf' ? PDF : XLSX };
}

export function fetchPaper(client, { url, params, mime }, transfer) {
  const isWhole = (bytes) =>
    String.fromCharCode(...bytes.subarray(0, 4)).startsWith(FIRST_BYTES[mime]);
  return client.download({ url, params, isWhole, ...transfer });
}
