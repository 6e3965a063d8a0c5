import { Module } from '@nestjs/common';
import { BackgroundJobsModule } from '../jobs/jobs.module.ts';
import { AccountPurge } from './account-purge.job.ts';
import { AccountsController } from './accounts.controller.ts';
import { Accounts } from './accounts.service.ts';

@Module({
  imports: [BackgroundJobsModule],
  controllers: [AccountsController],
  providers: [Accounts, AccountPurge],
})
export class AccountsModule {}
