import { createReadStream } from 'node:fs';
import { getSystemErrorMap } from 'node:util';
import { InputError } from './input-error.ts';

/** What the system says went wrong with a file, without the call's name and the path. */
export function describeFileError(error: unknown): string {
  const { errno = 0, message } = error as NodeJS.ErrnoException;
  return getSystemErrorMap().get(errno)?.[1] ?? message;
}

/** The bytes of a file, or of standard input for "-". */
export async function* readInputFile(path: string): AsyncGenerator<Uint8Array> {
  try {
    yield* path === '-' ? process.stdin : createReadStream(path);
  } catch (error) {
    throw new InputError(`Cannot read ${path}: ${describeFileError(error)}`);
  }
}
