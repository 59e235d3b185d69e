/** A failure whose message tells the operator what to do, and is safe to print. */
export class OperatorError extends Error {}
