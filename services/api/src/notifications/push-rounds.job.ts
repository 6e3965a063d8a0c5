import { setTimeout as sleep } from 'node:timers/promises';
import {
  Injectable,
  Logger,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { Clock } from '../config/clock.ts';
import { JobRunner, type RecurringJob } from '../jobs/job-runner.service.ts';
import { CatalogueKeeper } from '../matching/catalogue.service.ts';
import { PushDelivery } from './push-delivery.service.ts';
import { PushPlanner, type PlannedBatch } from './push-planner.service.ts';
import { Recipients, type Outcome } from './recipients.service.ts';

const MAX_CHECKS_DEFERRED = 3;
const SLOW_SEND_MS = 250;
const FIRST_UUID = '00000000-0000-0000-0000-000000000000';

/** Sends the alerts and summaries that are due, in one pass over the users who are owed any. */
@Injectable()
export class PushRounds implements RecurringJob, OnApplicationBootstrap, BeforeApplicationShutdown {
  readonly name = 'send-pushes';
  readonly checkEveryMs = 1000;

  private readonly logger = new Logger(PushRounds.name);
  private readonly slowSends = new Set<Promise<void>>();
  private lastAddedIn = 0;
  private checksDeferred = 0;

  constructor(
    private readonly jobs: JobRunner,
    private readonly keeper: CatalogueKeeper,
    private readonly recipients: Recipients,
    private readonly planner: PushPlanner,
    private readonly delivery: PushDelivery,
    private readonly clock: Clock,
  ) {}

  onApplicationBootstrap(): Promise<void> {
    return this.jobs.keepRunning(this);
  }

  async beforeApplicationShutdown(): Promise<void> {
    await Promise.all(this.slowSends);
  }

  async isDue(): Promise<boolean> {
    const { lastAddedIn } = await this.keeper.latest();
    // An ingest commits in batches. Letting it finish gives the five alerts to its best offers.
    const defer = lastAddedIn !== this.lastAddedIn && this.checksDeferred < MAX_CHECKS_DEFERRED;
    this.lastAddedIn = lastAddedIn;
    this.checksDeferred = defer ? this.checksDeferred + 1 : 0;
    return !defer && this.recipients.anyDue(this.clock.now(), lastAddedIn);
  }

  async run(stopping?: AbortSignal): Promise<void> {
    let afterUserId = FIRST_UUID;
    while (!stopping?.aborted) {
      const catalogue = await this.keeper.latest();
      const batch = await this.recipients.claim(
        this.clock.now(),
        catalogue.lastAddedIn,
        afterUserId,
      );
      if (batch.length === 0) return;
      await this.deliver(await this.planner.plan(batch, catalogue));
      afterUserId = batch.at(-1)!.userId;
    }
  }

  /** Records the quick sends together. A slow one is left to finish alone, and holds up nobody. */
  private async deliver({ plans, offerTitles }: PlannedBatch): Promise<void> {
    const tooSlow = sleep(SLOW_SEND_MS, null, { ref: false });
    const outcomes = [...plans].map(async ([recipient, plan]) => {
      const sending = this.delivery.deliver(recipient, plan, offerTitles);
      const outcome = await Promise.race([sending, tooSlow]);
      if (!outcome) this.releaseLater(sending);
      return outcome ?? [];
    });
    await this.recipients.release((await Promise.all(outcomes)).flat());
  }

  private releaseLater(sending: Promise<Outcome>): void {
    const released = sending
      .then((outcome) => this.recipients.release([outcome]))
      .catch((error: unknown) => this.logger.error(error))
      .finally(() => this.slowSends.delete(released));
    this.slowSends.add(released);
  }
}
