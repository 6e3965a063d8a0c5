import { Module } from '@nestjs/common';
import { NotificationSettingsController } from './notification-settings.controller.ts';
import { NotificationPreferences } from './notification-settings.service.ts';

@Module({ controllers: [NotificationSettingsController], providers: [NotificationPreferences] })
export class AlertsModule {}
