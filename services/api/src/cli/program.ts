import { Command, CommanderError } from 'commander';
import { OperatorError } from '../config/operator-error.ts';
import { addOfferCommands } from './offer-commands.ts';
import { addServeCommand } from './serve.command.ts';

const EXIT_NOTHING_DONE = 2;

/** Each command imports its work inside its action, so that none pays for another's libraries. */
export async function runProgram(argv: string[]): Promise<void> {
  const program = new Command('tolotra')
    .description("Serves the Tolotra app and loads Madagascar's job offers into it")
    .showHelpAfterError('(add --help for usage)')
    .exitOverride();
  addServeCommand(program);
  addOfferCommands(program);

  try {
    await program.parseAsync(argv);
  } catch (error) {
    if (error instanceof CommanderError) {
      // Commander has already printed the help or the fault.
      process.exitCode = error.exitCode === 0 ? 0 : EXIT_NOTHING_DONE;
      return;
    }
    console.error(error instanceof OperatorError ? error.message : error);
    process.exitCode = EXIT_NOTHING_DONE;
  }
}
