import { OperatorError } from '../../config/operator-error.ts';

/** A fault in what the operator or a source gave us. Its message is shown as it is. */
export class InputError extends OperatorError {}

const MAX_QUOTED_CHARS = 60;

/** A value from outside as it may appear in a message: short, on one line, with no terminal codes. */
export function quote(value: unknown): string {
  const text = JSON.stringify(value).replace(/\p{C}/gu, '?');
  return text.length > MAX_QUOTED_CHARS ? `${text.slice(0, MAX_QUOTED_CHARS)}…` : text;
}
