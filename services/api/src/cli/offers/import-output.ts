import type { ImportReport } from '../../ingestion/import-report.ts';

const CLEAR_LINE = '\r\x1b[K';

/** Redraws one line, and only on a terminal. */
export function showProgress(text: string): void {
  if (process.stderr.isTTY) {
    process.stderr.write(CLEAR_LINE + text.slice(0, (process.stderr.columns || 80) - 1));
  }
}

export function warn(message: string): void {
  showProgress('');
  process.stderr.write(`${message}\n`);
}

export function warnOfReport(report: ImportReport, prefix = ''): void {
  for (const line of [...report.describeRemarks(), ...report.failures]) warn(prefix + line);
}

export function printSummary(summary: string): void {
  showProgress('');
  console.log(summary);
}

/** 0: all done. 1: done in part. 2: nothing was done. */
export function setExitCode(outcome: { isFaultless: boolean; didSomething: boolean }): void {
  if (outcome.isFaultless) process.exitCode = 0;
  else process.exitCode = outcome.didSomething ? 1 : 2;
}
