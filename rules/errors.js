/** Every refusal: its HTTP status and its message for scripts. The app translates by code. */
export const ERRORS = {
  invalid: [400, 'Some fields need attention.'],
  bad_request: [400, 'The request could not be read.'],
  file_empty: [400, 'The file is empty. Attach a PDF, JPEG or PNG.'],
  import_unreadable: [400, 'The workbook is damaged. Save it again as XLSX or CSV.'],
  import_open_quote: [400, 'A quotation mark in the file is never closed.'],
  import_empty: [400, 'The file holds no rows.'],
  import_columns_missing: [400, 'The file lacks a column that is needed.'],
  import_column_twice: [400, 'Two columns have the same header. Rename one.'],
  no_session: [401, 'Your session has ended. Sign in again.'],
  wrong_credentials: [401, 'Wrong username or password.'],
  wrong_activation: [401, 'The activation code is wrong, used or expired.'],
  account_disabled: [403, 'This account is disabled. Contact your administrator.'],
  no_unit: [403, 'Account not yet assigned to a work unit'],
  no_access: [403, 'You do not have access to this letter.'],
  not_allowed: [403, 'Your role does not allow this.'],
  https_required: [403, 'This server answers over HTTPS only.'],
  not_found: [404, 'There is no such thing here.'],
  wrong_state: [409, 'The letter has moved on, so this can no longer be done.'],
  no_such_form: [409, 'This form does not exist for this kind of letter.'],
  stale_version: [409, 'The letter has changed since you opened it.'],
  unit_changed: [409, 'This letter was written for another work unit than yours.'],
  uploads_unfinished: [409, 'Finish or remove the unfinished uploads first.'],
  file_removed: [409, 'The file was removed from the letter before it arrived.'],
  key_reused: [409, 'This Idempotency-Key was used for another call.'],
  number_taken: [
    409,
    'The next number already belongs to a letter. Ask an administrator to raise it.',
  ],
  too_many_files: [409, 'A letter holds at most 10 attachments.'],
  last_admin: [409, 'The last active administrator cannot be deactivated or demoted.'],
  own_account: [403, 'Another administrator must make this change to your account.'],
  too_large: [413, 'The request is too large.'],
  file_too_large: [413, 'The file is larger than 20 MB.'],
  import_too_many_rows: [413, 'The file holds more than 100,000 rows. Split it.'],
  import_unpacks_too_large: [413, 'The workbook is larger than 200 MB once unpacked. Split it.'],
  import_file_type: [
    415,
    'This kind of file cannot be imported. Save it as XLSX or CSV, with no password.',
  ],
  file_type: [415, 'This kind of file is not accepted. Attach a PDF, JPEG or PNG.'],
  body_type: [415, 'The request has the wrong Content-Type.'],
  bad_range: [416, 'The range lies outside the file.'],
  too_many_attempts: [429, 'Too many failed attempts. Try again in ten minutes.'],
  too_many_calls: [429, 'Too many requests. Try again in a minute.'],
  server_fault: [500, 'Something went wrong on the server. Try again.'],
  unavailable: [503, 'The server cannot reach its database. Try again shortly.'],
  disk_full: [507, 'The server has no room for the file. The letter is saved.'],
};

/** What can be wrong with one field. A fault with a limit travels as `code:limit`. */
export const FIELD_ERRORS = {
  required: 'is required',
  malformed: 'is not valid',
  too_long: 'is longer than {limit} characters',
  too_short: 'is shorter than {limit} characters',
  too_many: 'holds more than {limit} items',
  too_low: 'is below {limit}',
  too_high: 'is above {limit}',
  unknown: 'names something that does not exist or is not active',
  taken: 'is already in use',
  bad_date: 'is not a real date in the form YYYY-MM-DD',
  future_date: 'cannot be in the future',
  past_date: 'must be today or later',
  before_letter_date: 'cannot be before the letter date',
  before_start: 'cannot be before the first day',
  recipient_required: 'needs at least one recipient',
  note_required: 'Note required',
  head_lowers: 'can be lowered only by a head',
  bad_email: 'is not an e-mail address',
  wrong_password: 'is wrong',
  common_password: 'is too common or too easy to guess',
  own_name: 'may not contain your own name or username',
  own_ancestor: 'would put the unit under itself',
  no_column: 'has no column in the table that starts here, so that table was left out',
  repeats_row: 'repeats row {limit}',
  extra_cells: 'has more cells than the header; put quotes around text that holds the separator',
  number_only: 'holds only an agenda number and a date',
  unknown_word: 'is not one of the words that this column takes',
  unreadable_date: 'is not a real date such as 31/01/2025 or 31 Januari 2025',
  month_first: 'may have the month first, as dates in this file do; write the day first',
  became_date: 'was turned into a date by the spreadsheet; format the column as text and retype it',
  digits_lost: 'has lost digits in the spreadsheet; format the column as text and retype it',
  cell_error: 'holds a formula that has no result',
  bad_encoding: 'has a character that cannot be read; save the file as XLSX or CSV UTF-8',
  format_unknown_part: 'has a part in braces that is not known',
  format_incomplete: 'must hold the sequence, the unit and the year',
  format_needs_separator: 'needs a mark such as / between its parts',
};

export function readFault(fault) {
  const [code, limit] = fault.split(':');
  return { code, limit };
}

function describeFault([field, fault]) {
  const { code, limit } = readFault(fault);
  const text = FIELD_ERRORS[code].replace('{limit}', limit);
  const isSentence = /^[A-Z]/.test(text);
  return isSentence ? text : `${field} ${text}`;
}

/** A "no" that the caller is meant to read. `details` holds values for the app's own wording. */
export class Refusal extends Error {
  constructor(code, { fields, message, details } = {}) {
    const [status, standard] = ERRORS[code];
    super(message ?? (fields ? Object.entries(fields).map(describeFault).join('; ') : standard));
    Object.assign(this, { status, code, fields, details });
  }

  toJSON() {
    const { code, message, fields, details } = this;
    return { code, message, fields, details };
  }
}

export const invalid = (fields) => new Refusal('invalid', { fields });
