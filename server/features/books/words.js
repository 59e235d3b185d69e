// The books and forms are an Indonesian office's documents, whatever language its reader has chosen.
import { monthOf, yearOf } from '@warkat/rules';

export const CLASSIFICATION_WORDS = {
  ordinary: 'Biasa',
  restricted: 'Terbatas',
  confidential: 'Rahasia',
};
export const PRIORITY_WORDS = { normal: 'Biasa', urgent: 'Segera', very_urgent: 'Sangat Segera' };
export const BOX_WORDS = { inbox: 'Surat Masuk', outbox: 'Surat Keluar', archive: 'Arsip' };

export const MONTHS =
  'Januari Februari Maret April Mei Juni Juli Agustus September Oktober November Desember'.split(
    ' ',
  );

export const longDate = (day) =>
  `${Number(day.slice(8))} ${MONTHS[monthOf(day) - 1]} ${yearOf(day)}`;
export const shortDate = (day) => day.split('-').reverse().join('-');

export function dateAndTime(instant, timeZone) {
  const zoned = (options) => new Date(instant).toLocaleString('id', { timeZone, ...options });
  return `${zoned({ dateStyle: 'long' })}, ${zoned({ hour: '2-digit', minute: '2-digit', timeZoneName: 'short' })}`;
}

export function periodWords({ from, to }) {
  if (from && to) return from === to ? longDate(from) : `${longDate(from)} s.d. ${longDate(to)}`;
  if (from) return `Sejak ${longDate(from)}`;
  return to ? `Sampai ${longDate(to)}` : 'Seluruh periode';
}

export const bookName = (query) => `Buku Agenda ${BOX_WORDS[query.box]} - ${periodWords(query)}`;
