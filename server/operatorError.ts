/** A problem that the operator can fix. The command shows its message as one line, with no stack. */
export class OperatorError extends Error {}
