import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { millisecondsInMinute } from 'date-fns/constants';
import { Orm } from '../database/orm.ts';
import { JobRunner, type RecurringJob } from '../jobs/job-runner.service.ts';

const DELETED = { deletedAt: { not: null } };

/** Erases deleted accounts. Every table that names a user cascades from `users`. */
@Injectable()
export class AccountPurge implements RecurringJob, OnApplicationBootstrap {
  readonly name = 'purge-accounts';
  readonly checkEveryMs = 10 * millisecondsInMinute;

  constructor(
    private readonly orm: Orm,
    private readonly jobs: JobRunner,
  ) {}

  onApplicationBootstrap(): Promise<void> {
    return this.jobs.keepRunning(this);
  }

  async isDue(): Promise<boolean> {
    return (await this.orm.user.count({ where: DELETED })) > 0;
  }

  async run(): Promise<void> {
    await this.orm.user.deleteMany({ where: DELETED });
  }
}
