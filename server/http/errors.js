import { Refusal } from '@warkat/rules';

const FULL = ['ENOSPC', 'EDQUOT', '53100'];
const BY_STATUS = { 404: 'not_found', 406: 'body_type', 413: 'too_large', 415: 'body_type' };

// pg gives no code to a connection that it lost or could not get.
export const isDatabaseAway = ({ code = '', syscall, message }) =>
  ['connect', 'getaddrinfo'].includes(syscall) ||
  /^(08|57P|53300|ECONN|EPIPE|ETIMEDOUT)/.test(code) ||
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/.test(
    message,
  );

function refusalFor(error) {
  if (error instanceof Refusal) return error;
  if (error.statusCode < 500) return new Refusal(BY_STATUS[error.statusCode] ?? 'bad_request');
  if (FULL.includes(error.code)) return new Refusal('disk_full');
  return new Refusal(isDatabaseAway(error) ? 'unavailable' : 'server_fault');
}

export function answerError(error, request, reply) {
  const refusal = refusalFor(error);
  if (refusal.status >= 500) request.log.error({ err: error, req: request }, refusal.code);
  reply.code(refusal.status).type('application/json').send(refusal.toJSON());
}

export function answerErrors(app) {
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => answerError(new Refusal('not_found'), request, reply));
}
