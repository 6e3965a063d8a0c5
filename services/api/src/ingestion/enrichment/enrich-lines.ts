import { parseLine, splitLines, type Fields } from '../reading/json-lines.ts';
import { inferEmptyFields } from './enrich-fields.ts';

const LINE_BREAK = Buffer.from('\n');

interface EnrichmentListener {
  onOffer(filledFields: string[]): void;
  onUnreadable(place: string, problem: string): void;
}

/** Such a number would be written back with other digits. */
function hasInexactNumber(fields: Fields): boolean {
  return Object.values(fields).some(
    (value) => Number.isInteger(value) && !Number.isSafeInteger(value),
  );
}

/**
 * One line out for each line in. A line that cannot be read is passed on as it is, so that the
 * import which follows rejects it too, and does not take its offer for withdrawn.
 */
export async function* enrichLines(
  chunks: AsyncIterable<Uint8Array>,
  listener: EnrichmentListener,
): AsyncGenerator<Buffer | string> {
  let number = 0;
  for await (const line of splitLines(chunks, Infinity)) {
    const entry = parseLine(line, ++number);
    if (entry && 'problem' in entry) {
      listener.onUnreadable(entry.place, entry.problem);
    } else if (entry) {
      const inferred = hasInexactNumber(entry.fields) ? {} : inferEmptyFields(entry.fields);
      const names = Object.keys(inferred);
      listener.onOffer(names);
      if (names.length > 0) {
        yield `${JSON.stringify({ ...entry.fields, ...inferred })}\n`;
        continue;
      }
    }
    yield Buffer.concat([line, LINE_BREAK]);
  }
}
