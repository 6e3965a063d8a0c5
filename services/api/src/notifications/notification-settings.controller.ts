import { Body, Controller, Get, HttpCode, HttpStatus, Put } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse, ApiOperation, ApiTags } from '@nestjs/swagger';
import type { NotificationChoices } from '@tolotra/shared';
import {
  notificationChoicesSchema,
  pushRegistrationSchema,
  type PushRegistration,
} from '@tolotra/shared/schemas/notifications';
import { SignedIn, type Caller } from '../http/signed-in.decorator.ts';
import { NotificationPreferences } from './notification-settings.service.ts';

@ApiTags('Notifications')
@Controller()
export class NotificationSettingsController {
  constructor(private readonly preferences: NotificationPreferences) {}

  @Get('notification-settings')
  @ApiOperation({ summary: 'Reads the notification settings, or their defaults' })
  @ApiOkResponse({ standardSchema: notificationChoicesSchema })
  read(@SignedIn() { userId }: Caller): Promise<NotificationChoices> {
    return this.preferences.read(userId);
  }

  @Put('notification-settings')
  @ApiOperation({ summary: 'Replaces the notification settings' })
  @ApiOkResponse({ standardSchema: notificationChoicesSchema })
  async save(
    @SignedIn() { userId }: Caller,
    @Body({ schema: notificationChoicesSchema }) choices: NotificationChoices,
  ): Promise<NotificationChoices> {
    await this.preferences.save(userId, choices);
    return choices;
  }

  @Put('push-token')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: "Attaches this phone's push token to its sign-in" })
  @ApiNoContentResponse({ description: 'Stored, and taken from any user who had it.' })
  saveToken(
    @SignedIn() caller: Caller,
    @Body({ schema: pushRegistrationSchema }) registration: PushRegistration,
  ): Promise<void> {
    return this.preferences.saveToken(caller, registration);
  }
}
