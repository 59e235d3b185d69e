import { ERRORS } from '@warkat/rules';
import { APP_ERRORS } from '../../constants/phone';

/** Whatever was thrown, as plain data that can be stored and shown. */
export function asFailure(error) {
  const { code, status, message, fields, details } = error ?? {};
  const known = status || code in ERRORS || APP_ERRORS.includes(code);
  return known ? { code, status, message, fields, details } : { code: 'app_fault' };
}

/** Whether the server has said no to this very request, so that repeating it is of no use. */
export const isRefusal = ({ status }) =>
  status >= 400 && status < 500 && status !== 401 && status !== 429;
