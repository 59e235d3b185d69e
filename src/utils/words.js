import { foldText } from '@warkat/rules';

/** The parts that are there, on one line. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

export function fileSize(bytes, language) {
  if (bytes < 1024 * 1024) return `${Math.ceil(bytes / 1024)} KB`;
  const megabytes = String(Math.round((bytes / 1024 / 1024) * 10) / 10);
  return `${language === 'id' ? megabytes.replace('.', ',') : megabytes} MB`;
}

/** Whether each word of a search stands somewhere in these texts. */
export function matchesSearch(texts, search = '') {
  const text = foldText(texts.join(' '));
  return foldText(search)
    .split(' ')
    .every((word) => text.includes(word));
}
