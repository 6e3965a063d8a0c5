import { spawnTolotra } from './launchers/tolotra.ts';

/** Runs the built command to its end, with `input` as its standard input. */
export function runCommand(args: string[], env: Record<string, string> = {}, input = '') {
  const { child, ended } = spawnTolotra(args, env);
  child.stdin.end(input);
  return ended;
}
