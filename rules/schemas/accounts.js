import { object } from 'yup';
import { LIMITS } from '../limits.js';
import { countCharacters } from '../text.js';
import { LANGUAGES } from '../vocabulary.js';
import { choice, comingDay, id, line, notBefore, rule, secret, whole } from './fields.js';

const username = line(LIMITS.username).required('required');
const password = secret(LIMITS.passwordMax).required('required');
const newPassword = password.test(
  rule(`too_short:${LIMITS.passwordMin}`, (text) => countCharacters(text) >= LIMITS.passwordMin),
);
const device_name = line(LIMITS.deviceName).default(null);

export const signInSchema = object({ username, password, device_name });
export const activateSchema = object({
  username,
  code: line(40).required('required'),
  password: newPassword,
  device_name,
});
export const refreshSchema = object({ refresh_token: secret(200).required('required') });
export const passwordChangeSchema = object({ current_password: password, password: newPassword });
export const unlockSchema = object({ password });
export const profileSchema = object({ language: choice(LANGUAGES).required('required') });
export const logSeenSchema = object({
  up_to: whole(0, Number.MAX_SAFE_INTEGER).required('required'),
});

export const actingHeadSchema = object({
  user_id: id().required('required'),
  from_date: comingDay().required('required'),
  to_date: comingDay().required('required').test(notBefore('from_date')),
});
