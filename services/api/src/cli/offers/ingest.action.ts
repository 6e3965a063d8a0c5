import { Clock } from '../../config/clock.ts';
import { OperatorError } from '../../config/operator-error.ts';
import { withOperatorDatabase } from '../../database/open-database.ts';
import { describeCounts } from '../../ingestion/import-report.ts';
import { OfferImporter } from '../../ingestion/offer-importer.ts';
import { readInputFile } from '../../ingestion/reading/input-file.ts';
import { readJsonLines } from '../../ingestion/reading/json-lines.ts';
import { printSummary, setExitCode, showProgress, warn, warnOfReport } from './import-output.ts';

export interface IngestFlags {
  complete?: boolean;
  force?: boolean;
  json?: boolean;
}

export async function ingest(file: string, { complete, force, json }: IngestFlags): Promise<void> {
  if (force && !complete) throw new OperatorError('--force has an effect only with --complete.');
  const report = await withOperatorDatabase((database) =>
    new OfferImporter(database, new Clock()).run(readJsonLines(readInputFile(file)), {
      complete,
      force,
      onRejected: (place, problem) => warn(`${place}: ${problem}`),
      onProgress: (counts) => showProgress(describeCounts(counts)),
    }),
  );
  const didSomething = report.savedOffers > 0;
  if (!didSomething && report.isFaultless) report.failures.push('The file holds no offers.');
  warnOfReport(report);
  printSummary(json ? JSON.stringify(report.counts) : describeCounts(report.counts));
  setExitCode({ isFaultless: report.isFaultless, didSomething });
}
