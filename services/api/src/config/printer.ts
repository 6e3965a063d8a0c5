/** Standard output, where the local SMS and push senders write. */
export class Printer {
  printLine(line: string): void {
    process.stdout.write(`${line}\n`);
  }
}
