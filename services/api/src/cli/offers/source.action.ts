import { MADAGASCAR_TIME_ZONE } from '@tolotra/shared';
import { Clock } from '../../config/clock.ts';
import { OperatorError } from '../../config/operator-error.ts';
import { withOperatorDatabase } from '../../database/open-database.ts';
import { parseWebUrl, readSourceName, readYesOrNo } from '../../ingestion/reading/field-readers.ts';
import { quote } from '../../ingestion/reading/input-error.ts';
import {
  changeSource,
  listSources,
  type SourceChanges,
  type SourceOverview,
} from '../../ingestion/sources.store.ts';

export interface SourceFlags {
  name?: string;
  homeUrl?: string;
  active?: string | true;
  inactive?: true;
}

/** Swedish writes times as 2025-12-31 18:00. */
const timeFormat = new Intl.DateTimeFormat('sv', {
  timeZone: MADAGASCAR_TIME_ZONE,
  dateStyle: 'short',
  timeStyle: 'short',
});

function printTable(sources: SourceOverview[]): void {
  const heading = ['ID', 'NAME', 'STATE', 'OFFERS', 'LAST IMPORT (UTC+3)', 'HOME'];
  const rows = [
    heading,
    ...sources.map((source) => [
      source.id,
      source.name,
      source.active ? 'active' : 'inactive',
      String(source.openOffers),
      source.lastImportAt ? timeFormat.format(source.lastImportAt) : 'never',
      source.homeUrl,
    ]),
  ];
  const widths = heading.map((_, column) =>
    Math.max(...rows.map((row) => row[column]?.length ?? 0)),
  );
  for (const row of rows) {
    console.log(
      row
        .map((cell, column) => cell.padEnd(widths[column] ?? 0))
        .join('  ')
        .trimEnd(),
    );
  }
}

export async function printSources(): Promise<void> {
  const sources = await withOperatorDatabase((database) =>
    listSources(database, new Clock().now()),
  );
  if (sources.length > 0) printTable(sources);
  else console.log('There are no sources yet. `tolotra ingest` and `tolotra collect` create them.');
}

function readChanges({ name, homeUrl, active, inactive }: SourceFlags): SourceChanges {
  if (active !== undefined && inactive)
    throw new OperatorError('Give --active or --inactive, not both.');
  const changes: SourceChanges = {};
  if (name !== undefined) changes.name = readSourceName({ name });
  if (homeUrl !== undefined) changes.homeUrl = parseWebUrl(homeUrl, '--home-url').href;
  if (active !== undefined || inactive) changes.active = readYesOrNo({ active }, 'active');
  if (Object.keys(changes).length > 0) return changes;
  throw new OperatorError('Say what to change: --name, --home-url, --active or --inactive.');
}

export async function setSource(id: string, flags: SourceFlags): Promise<void> {
  const changes = readChanges(flags);
  await withOperatorDatabase(async (database) => {
    if (!(await changeSource(database, id, changes))) {
      throw new OperatorError(
        `There is no source ${quote(id)}. \`tolotra source list\` shows them.`,
      );
    }
    const sources = await listSources(database, new Clock().now());
    printTable(sources.filter((source) => source.id === id));
  });
}
