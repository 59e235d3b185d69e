import { expect } from 'vitest';

/** As `refused`, for where the HTTP status is part of the contract. */
export const refusedAs = (call, status, code, more) =>
  expect(call).rejects.toMatchObject({ status, code, ...more });

export const deniedAccess = (call) =>
  refusedAs(call, 403, 'no_access', { message: 'You do not have access to this letter.' });
