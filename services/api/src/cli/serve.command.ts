import type { Command } from 'commander';
import type { ServeMode } from '../config/read-settings.ts';

async function serve(mode: ServeMode): Promise<void> {
  const { readSettings } = await import('../config/read-settings.ts');
  const settings = readSettings(process.env, mode);
  const { startServer } = await import('../server/start-server.ts');

  // Before the start, so that Ctrl-C cannot leave an embedded database half made.
  const stopRequested = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  const server = await startServer(settings);
  console.error(`Using ${server.databaseLabel}`);
  console.log(`Tolotra is ready at ${server.url}`);
  if (settings.local && !settings.kannelUrl) {
    console.log('This is a local server: it sends no SMS, and prints each sign-in code here.');
  }

  await stopRequested;
  await server.stop();
}

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('run the API and the web app; settings come from the environment')
    .option('--local', 'need no settings: embed the database, and print SMS and pushes', false)
    .option('--samples', 'with --local, also show fictional offers', false)
    .action(serve);
}
