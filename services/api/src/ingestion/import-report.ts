import { quote } from './reading/input-error.ts';
import type { Remark } from './reading/offer-record.ts';

const MAX_EXAMPLES = 5;

export interface ImportCounts {
  inserted: number;
  updated: number;
  unchanged: number;
  expired: number;
  rejected: number;
}

function noCounts(): ImportCounts {
  return { inserted: 0, updated: 0, unchanged: 0, expired: 0, rejected: 0 };
}

export function sumCounts(reports: ImportReport[]): ImportCounts {
  const total = noCounts();
  for (const name of Object.keys(total) as (keyof ImportCounts)[]) {
    for (const { counts } of reports) total[name] += counts[name];
  }
  return total;
}

export function describeCounts(counts: ImportCounts): string {
  return Object.entries(counts)
    .map(([name, count]) => `${count} ${name}`)
    .join(', ');
}

export class ImportReport {
  readonly counts = noCounts();
  /** Why the import stopped early, or why absent offers were not expired. */
  readonly failures: string[] = [];
  private readonly remarks = new Map<Remark['kind'], { count: number; examples: Set<string> }>();

  get savedOffers(): number {
    return this.counts.inserted + this.counts.updated + this.counts.unchanged;
  }

  get isFaultless(): boolean {
    return this.counts.rejected === 0 && this.failures.length === 0;
  }

  addRemark({ kind, subject }: Remark): void {
    const tally = this.remarks.get(kind) ?? { count: 0, examples: new Set() };
    tally.count++;
    if (tally.examples.size < MAX_EXAMPLES) tally.examples.add(quote(subject));
    this.remarks.set(kind, tally);
  }

  describeRemarks(): string[] {
    return [...this.remarks].map(
      ([kind, { count, examples }]) => `${kind}: ${count}, such as ${[...examples].join(', ')}`,
    );
  }
}
