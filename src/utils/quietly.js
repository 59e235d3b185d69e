/** For work that is tried again later, or that nothing depends on: a failure gives undefined. */
export const quietly = (promise) => promise.catch(() => undefined);
