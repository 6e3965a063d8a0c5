import { setTimeout as sleep } from 'node:timers/promises';
import robotsParser from 'robots-parser';
import { InputError } from '../ingestion/reading/input-error.ts';
import { Download, PAGE_LIMITS, ROBOT_NAME, StatusError, type Limits } from './download.ts';
import { MAX_DELAY_MS, type Source } from './sources-file.ts';

const MAX_REDIRECTS = 5;
export const TOO_MANY_REQUESTS = 429;

type Rules = ReturnType<typeof robotsParser>;

export class ForbiddenByRobotsError extends InputError {}

/** Fetches from one source's host, one request at a time, as its robots.txt allows. */
export class SiteVisitor {
  private readonly rulesByOrigin = new Map<string, Rules>();
  private delayMs: number;
  private hasVisited = false;

  constructor(
    private readonly source: Pick<Source, 'url' | 'delayMs'>,
    private readonly wait: (ms: number) => Promise<unknown> = sleep,
  ) {
    this.delayMs = source.delayMs;
  }

  isOwn(url: URL): boolean {
    return url.host === this.source.url.host && /^https?:$/.test(url.protocol);
  }

  open(url: URL, limits: Limits): Promise<Download> {
    return this.follow(url, limits, async (step) => {
      const rules = await this.rulesFor(step);
      if (rules.isDisallowed(step.href, ROBOT_NAME)) {
        throw new ForbiddenByRobotsError(`robots.txt forbids ${step.href}`);
      }
    });
  }

  private async follow(
    start: URL,
    limits: Limits,
    check?: (url: URL) => Promise<void>,
  ): Promise<Download> {
    for (let url = start, redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
      if (!this.isOwn(url)) {
        const subject = url === start ? url.href : `${start.href} leads to ${url.href}, which`;
        throw new InputError(`${subject} is outside ${this.source.url.host}`);
      }
      await check?.(url);
      if (this.hasVisited) await this.wait(this.delayMs);
      this.hasVisited = true;
      const download = await Download.start(url, limits);
      const target = await download.redirection();
      if (!target) return download;
      url = target;
    }
    throw new InputError(`${start.href} redirects more than ${MAX_REDIRECTS} times`);
  }

  private async rulesFor({ origin }: URL): Promise<Rules> {
    const known = this.rulesByOrigin.get(origin);
    if (known) return known;
    const url = new URL('/robots.txt', origin);
    const rules = robotsParser(url.href, await this.readRobots(url));
    const askedMs = (rules.getCrawlDelay(ROBOT_NAME) ?? 0) * 1000;
    if (askedMs > MAX_DELAY_MS) {
      throw new InputError(`${url.href} asks for over ${MAX_DELAY_MS / 1000} s between requests`);
    }
    this.delayMs = Math.max(this.delayMs, askedMs);
    this.rulesByOrigin.set(origin, rules);
    return rules;
  }

  /** As RFC 9309 says: no file allows everything, and a file that cannot be reached allows nothing. */
  private async readRobots(url: URL): Promise<string> {
    try {
      return await (await this.follow(url, PAGE_LIMITS)).text();
    } catch (error) {
      const isAbsent =
        error instanceof StatusError && error.status < 500 && error.status !== TOO_MANY_REQUESTS;
      if (isAbsent) return '';
      throw error;
    }
  }
}
