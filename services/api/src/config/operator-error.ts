/** Something the operator can put right. The command prints the message alone and exits with 2. */
export class OperatorError extends Error {}
