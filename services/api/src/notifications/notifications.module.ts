import { Module } from '@nestjs/common';
import { BackgroundJobsModule } from '../jobs/jobs.module.ts';
import { MatchingModule } from '../matching/matching.module.ts';
import { NotificationSettingsController } from './notification-settings.controller.ts';
import { NotificationPreferences } from './notification-settings.service.ts';
import { PushDelivery } from './push-delivery.service.ts';
import { PushPlanner } from './push-planner.service.ts';
import { PushRounds } from './push-rounds.job.ts';
import { LocalPushSender, PushSender } from './push-sender.ts';
import { Recipients } from './recipients.service.ts';

@Module({
  imports: [BackgroundJobsModule, MatchingModule],
  controllers: [NotificationSettingsController],
  providers: [
    NotificationPreferences,
    PushDelivery,
    PushPlanner,
    PushRounds,
    Recipients,
    { provide: PushSender, useClass: LocalPushSender },
  ],
})
export class AlertsModule {}
