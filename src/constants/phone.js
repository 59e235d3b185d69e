import { SECOND } from '@warkat/rules';

const MB = 1024 * 1024;

/** A call with no answer, or a transfer that does not move, is given up after this long. */
export const PATIENCE = 20 * SECOND;
/** A form whose work is safe on the phone waits only this long for the server's answer. */
export const SAVE_WAIT = 5 * SECOND;
export const LOCK_MINUTES = 15;
export const SAVED_DAYS = 30;
/** Half of what Android allows async-storage, so that unsent work always finds room. */
export const SAVED_TEXT_BYTES = 3 * MB;
export const SAVED_FILE_BYTES = 300 * MB;
export const SAVED_ROWS_A_LIST = 300;
/** At about 300 KB a page, this many stay under the size of one attachment. */
export const SCAN_PAGES = 60;

/** Failures that the app finds by itself, beside the server's refusals. */
export const APP_ERRORS = [
  'unreachable',
  'timeout',
  'bad_answer',
  'camera_denied',
  'phone_full',
  'no_mail_app',
  'app_fault',
];
