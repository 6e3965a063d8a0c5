import { format } from 'node:util';
import type { LoggerService } from '@nestjs/common';
import { pino } from 'pino';
import type { DestinationStream, Level, Logger } from 'pino';

const SECRETS: [pattern: RegExp, replacement: string][] = [
  [/(password=)[^&\s]+/gi, '$1[hidden]'],
  [/(:\/\/[^/:\s]*:)[^@\s]+@/g, '$1[hidden]@'],
  // Access, refresh and push tokens, and the ids of users and requests.
  [/[\w.-]{32,}/g, '[hidden]'],
  // Codes and phone numbers, however they are spaced.
  [/\d(?:[ -]?\d){5,}/g, '[hidden]'],
];

export function redact(text: string): string {
  return SECRETS.reduce((safe, [pattern, replacement]) => safe.replace(pattern, replacement), text);
}

/** Leaves out every other field: database errors keep whole rows and parameters in theirs. */
function describeError(error: Error): Record<string, unknown> {
  return {
    type: error.name,
    code: (error as NodeJS.ErrnoException).code,
    at: error.stack?.match(/^ {4}at .*$/gm)?.map((frame) => frame.trim()),
    cause: error.cause instanceof Error ? redact(error.cause.message) : undefined,
  };
}

/** One line of JSON per event, on standard error, with no code, token, password or number. */
export class RedactingLogger implements LoggerService {
  private readonly lines: Logger;

  constructor(destination: DestinationStream = process.stderr) {
    const formatters = { level: (level: string) => ({ level }) };
    this.lines = pino({ formatters, timestamp: pino.stdTimeFunctions.isoTime }, destination);
  }

  log(message: unknown, ...rest: unknown[]): void {
    const nestStartUp = /^(Nest|InstanceLoader|Route)/.test(String(rest.at(-1)));
    if (!nestStartUp) this.write('info', message, rest);
  }

  warn(message: unknown, ...rest: unknown[]): void {
    this.write('warn', message, rest);
  }

  error(message: unknown, ...rest: unknown[]): void {
    this.write('error', message, rest);
  }

  /** Nest passes the name of the class that logs as the last argument. */
  private write(level: Level, message: unknown, rest: unknown[]): void {
    const parts = [message, ...rest.slice(0, -1)].filter((part) => part !== undefined);
    const error = parts.find((part) => part instanceof Error);
    const text = parts
      .map((part) => (part instanceof Error ? part.message : format(part)))
      .join(': ');
    this.lines[level]({ source: rest.at(-1), error: error && describeError(error) }, redact(text));
  }
}
