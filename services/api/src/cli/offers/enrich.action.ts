import { pipeline } from 'node:stream/promises';
import { enrichLines } from '../../ingestion/enrichment/enrich-lines.ts';
import { readInputFile } from '../../ingestion/reading/input-file.ts';
import { setExitCode, warn } from './import-output.ts';

export async function enrich(file: string): Promise<void> {
  const filled = { sector: 0, skills: 0, city: 0, contractType: 0, remote: 0 };
  let offers = 0;
  let unreadable = 0;
  const lines = enrichLines(readInputFile(file), {
    onOffer: (names) => {
      offers++;
      for (const name of names) filled[name as keyof typeof filled]++;
    },
    onUnreadable: (place, problem) => {
      unreadable++;
      warn(`${place}: ${problem}`);
    },
  });
  try {
    await pipeline(lines, process.stdout, { end: false });
  } catch (error) {
    // The reader, such as `head`, has seen enough.
    if ((error as NodeJS.ErrnoException).code === 'EPIPE') return;
    throw error;
  }
  const fills = Object.entries(filled).map(([name, count]) => `${name} in ${count}`);
  warn(
    offers > 0 ? `Of ${offers} offers, filled ${fills.join(', ')}` : 'The file holds no offers.',
  );
  setExitCode({ isFaultless: unreadable === 0 && offers > 0, didSomething: offers > 0 });
}
