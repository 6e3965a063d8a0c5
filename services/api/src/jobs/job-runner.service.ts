import { setTimeout as sleep } from 'node:timers/promises';
import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import PgBoss from 'pg-boss';
import { isDatabaseOutage } from '../database/outage.ts';
import { SqlDatabase } from '../database/sql-database.ts';

export interface RecurringJob {
  name: string;
  checkEveryMs: number;
  /** A cheap look at our own tables. It stays true after a failed run, which is the retry. */
  isDue(): Promise<boolean>;
  /** May run in several processes at once. Should return soon once `stopping` is aborted. */
  run(stopping: AbortSignal): Promise<void>;
}

/**
 * Runs jobs through pg-boss, which hands each run to one process and keeps its outcome. Its `work`
 * is not used: that leaves promises unhandled, which ends the process when the database restarts.
 */
@Injectable()
export class JobRunner implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(JobRunner.name);
  private readonly stopping = new AbortController();
  private readonly loops: Promise<void>[] = [];
  private readonly boss: PgBoss;

  constructor(database: SqlDatabase) {
    const executeSql = async (text: string, values?: unknown[]): Promise<{ rows: unknown[] }> => ({
      rows: await (values?.length ? database.query(text, values) : database.exec(text)),
    });
    this.boss = new PgBoss({ db: { executeSql }, schedule: false });
    this.boss.on('error', (error) => this.report(error));
  }

  async onModuleInit(): Promise<void> {
    await this.boss.start();
  }

  async onModuleDestroy(): Promise<void> {
    this.stopping.abort();
    await Promise.all(this.loops);
    await this.boss.stop({ graceful: false });
  }

  /** Checks at once, so that whatever fell due while the server was down is done now. */
  async keepRunning(job: RecurringJob): Promise<void> {
    // The `short` policy holds one waiting run, however many processes ask for it.
    await this.boss.createQueue(job.name, { name: job.name, policy: 'short', retryLimit: 0 });
    this.loops.push(this.loop(job));
  }

  private async loop(job: RecurringJob): Promise<void> {
    const { signal } = this.stopping;
    while (!signal.aborted) {
      await this.runIfDue(job).catch((error: unknown) => this.report(error));
      await sleep(job.checkEveryMs, undefined, { signal }).catch((error: unknown) => {
        if (!signal.aborted) throw error;
      });
    }
  }

  private async runIfDue(job: RecurringJob): Promise<void> {
    if (!(await job.isDue())) return;
    await this.boss.send(job.name, {});
    const [run] = await this.boss.fetch(job.name);
    if (!run) return;
    try {
      await job.run(this.stopping.signal);
      await this.boss.complete(job.name, run.id);
    } catch (error) {
      this.report(error);
      // Without the error, whose text may hold a user's data.
      await this.boss.fail(job.name, run.id);
    }
  }

  private report(error: unknown): void {
    if (isDatabaseOutage(error)) this.logger.warn('Jobs are waiting for the database');
    else this.logger.error(error);
  }
}
