import type { Command } from 'commander';

export function addOfferCommands(program: Command): void {
  void program;
}
