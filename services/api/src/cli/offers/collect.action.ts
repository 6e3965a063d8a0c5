import { writeFile } from 'node:fs/promises';
import {
  collectSources,
  intoDatabase,
  intoLines,
  type Destination,
} from '../../collection/collect-sources.ts';
import { readSourcesFile } from '../../collection/sources-file.ts';
import { Clock } from '../../config/clock.ts';
import { OperatorError } from '../../config/operator-error.ts';
import { withOperatorDatabase } from '../../database/open-database.ts';
import {
  describeCounts,
  sumCounts,
  type ImportCounts,
  type ImportReport,
} from '../../ingestion/import-report.ts';
import { describeFileError } from '../../ingestion/reading/input-file.ts';
import { printSummary, setExitCode, showProgress, warn, warnOfReport } from './import-output.ts';

export interface CollectFlags {
  out?: string;
  force?: boolean;
  json?: boolean;
}

/** Finds out at once if the file cannot be written, but empties it only when there is something to put in it. */
async function openOutput(path: string): Promise<(lines: string) => Promise<void>> {
  const write = (lines: string, flag: string): Promise<void> =>
    writeFile(path, lines, { flag }).catch((error: unknown) => {
      throw new OperatorError(`Cannot write ${path}: ${describeFileError(error)}`);
    });
  await write('', 'a');
  let writes = 0;
  return (lines) => write(lines, writes++ === 0 ? 'w' : 'a');
}

function describeWritten({ inserted, rejected }: ImportCounts): string {
  return `${inserted} written, ${rejected} rejected`;
}

export async function collect(path: string, { out, force, json }: CollectFlags): Promise<void> {
  const sources = await readSourcesFile(path);
  const describe = out === undefined ? describeCounts : describeWritten;
  const run = (destination: Destination): Promise<ImportReport[]> =>
    collectSources(sources, destination, ({ id }) => ({
      onNote: (message) => warn(`${id}: ${message}`),
      onPage: (number, total) => showProgress(`${id}: page ${number} of ${total}`),
      onReport: (report) => {
        warnOfReport(report, `${id}: `);
        warn(`${id}: ${describe(report.counts)}`);
      },
    }));

  const reports =
    out === undefined
      ? await withOperatorDatabase((database) => run(intoDatabase(database, new Clock(), force)))
      : await run(intoLines(await openOutput(out), new Clock()));
  const counts = sumCounts(reports);
  printSummary(json ? JSON.stringify(counts) : describe(counts));
  setExitCode({
    isFaultless: reports.every((report) => report.isFaultless),
    didSomething: reports.some((report) => report.savedOffers > 0),
  });
}
