import type { ArgumentMetadata, PipeTransform } from '@nestjs/common';
import { ApiRefusal } from './api-refusal.ts';

const MAX_REPORTED_FAULTS = 5;
const EARLIEST_YEAR = 1900;
const LATEST_YEAR = 9999;
const ISO_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d[\d:.]*(Z|[+-]\d\d:\d\d)$/;

interface Fault {
  path: PropertyKey[];
  message: string;
}

/** Finds what a schema lets through and PostgreSQL would refuse or alter. */
function* unstorableValues(value: unknown, path: PropertyKey[]): Generator<Fault> {
  if (typeof value === 'string') {
    if (value.includes('\0') || !value.isWellFormed()) {
      yield { path, message: 'must be Unicode text without NUL characters' };
    } else if (ISO_TIME.test(value)) {
      yield* unstorableValues(new Date(value), path);
    }
  } else if (value instanceof Date) {
    const year = value.getUTCFullYear();
    if (!(year >= EARLIEST_YEAR && year <= LATEST_YEAR)) {
      yield { path, message: `must be a time in the years ${EARLIEST_YEAR} to ${LATEST_YEAR}` };
    }
  } else if (typeof value === 'object' && value !== null) {
    for (const [key, item] of Object.entries(value)) yield* unstorableValues(item, [...path, key]);
  }
}

/** Checks each body, query and path parameter against the schema that its decorator names. */
export class InputPipe implements PipeTransform {
  async transform(value: unknown, { type, data, schema }: ArgumentMetadata): Promise<unknown> {
    if (type === 'custom') return value;
    if (!schema) throw new Error(`A route takes its ${data ?? type} without a schema`);

    // A missing body reads as an empty one, so that the reply names the missing fields.
    const result = await schema['~standard'].validate(type === 'body' ? (value ?? {}) : value);
    const faults = result.issues?.map(({ path = [], message }) => ({
      path: path.map((step) => (typeof step === 'object' ? step.key : step)),
      message,
    }));
    const accepted: unknown = result.issues ? undefined : result.value;
    const lines = (faults ?? [...unstorableValues(accepted, [])])
      .slice(0, MAX_REPORTED_FAULTS)
      .map(
        ({ path, message }) => `${(data ? [data, ...path] : path).join('.') || type}: ${message}`,
      );
    if (lines.length > 0) throw new ApiRefusal('invalid_request', lines.join('; '));
    return accepted;
  }
}
