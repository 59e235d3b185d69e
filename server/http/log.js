// An error's message and properties can quote a letter, and an address can hold search text.
// So a log line names only the kind of error, the code that threw it and the route's pattern.

function describeError(error) {
  const trace = error?.stack?.replace(error.message, '') ?? '';
  return {
    type: error?.constructor?.name,
    code: error?.code,
    constraint: error?.constraint,
    stack: trace
      .split('\n')
      .filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line))
      .join('\n'),
  };
}

export const loggerOptions = (stream) => ({
  level: 'warn',
  stream,
  serializers: {
    // Our own messages are codes. A library's may be an error's message, or quote an address.
    msg: (text) => (/^[a-z]+(_[a-z]+)+$|^unavailable$/.test(text) ? text : 'library_warning'),
    err: describeError,
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  },
});
