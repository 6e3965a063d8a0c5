import type { Command } from 'commander';
import type { CollectFlags } from './offers/collect.action.ts';
import type { IngestFlags } from './offers/ingest.action.ts';
import type { SourceFlags } from './offers/source.action.ts';

const FILE_HELP = 'one offer per line; - is standard input';
const JSON_HELP = 'print the counts as JSON';
const FORCE_HELP = 'expire absent offers even after a rejection, or if a source loses over half';

function addSourceCommands(source: Command): void {
  source
    .command('list')
    .description('show each source, with its offers and its last import')
    .action(async () => (await import('./offers/source.action.ts')).printSources());
  source
    .command('set')
    .description("change a source's name or home page, or turn it off or on")
    .argument('<id>')
    .option('--name <name>', 'the name that candidates see')
    .option('--home-url <url>', "the site's home page")
    .option('--active [true|false]', "show or hide the source's offers")
    .option('--inactive', 'the same as --active false')
    .action(async (id: string, flags: SourceFlags) =>
      (await import('./offers/source.action.ts')).setSource(id, flags),
    );
}

export function addOfferCommands(program: Command): void {
  program
    .command('ingest')
    .description('add or update offers from a JSON Lines file')
    .argument('<file>', FILE_HELP)
    .option('--complete', 'expire the offers of these sources that the file does not list')
    .option('--force', FORCE_HELP)
    .option('--json', JSON_HELP)
    .action(async (file: string, flags: IngestFlags) =>
      (await import('./offers/ingest.action.ts')).ingest(file, flags),
    );
  program
    .command('enrich')
    .description('print the same lines, with empty fields filled in from the title and description')
    .argument('<file>', FILE_HELP)
    .action(async (file: string) => (await import('./offers/enrich.action.ts')).enrich(file));
  program
    .command('collect')
    .description('read the listed feeds, sitemaps and exports, then enrich and ingest their offers')
    .argument('<sources>', 'a JSON list of {"id", "name", "homeUrl", "kind", "url"}')
    .option('--out <file>', 'write JSON Lines to this file, and leave the database alone')
    .option('--force', FORCE_HELP)
    .option('--json', JSON_HELP)
    .action(async (sources: string, flags: CollectFlags) =>
      (await import('./offers/collect.action.ts')).collect(sources, flags),
    );
  addSourceCommands(program.command('source').description('show and change the sources of offers'));
}
