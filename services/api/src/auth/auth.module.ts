import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { SmsModule } from '../sms/sms.module.ts';
import { AccessGuard } from './access.guard.ts';
import { CodeCheckingService } from './code-checking.service.ts';
import { CodeSendingService } from './code-sending.service.ts';
import { Keyring } from './keyring.ts';
import { SendingLimits } from './sending-limits.ts';
import { SignInController } from './sign-in.controller.ts';
import { SignInsService } from './sign-ins.service.ts';
import { StaleRowsSweeper } from './stale-rows.sweeper.ts';
import { TokenMint } from './token-mint.ts';
import { UserRateLimit } from './user-rate-limit.ts';

@Module({
  imports: [SmsModule],
  controllers: [SignInController],
  providers: [
    { provide: APP_GUARD, useClass: AccessGuard },
    CodeCheckingService,
    CodeSendingService,
    Keyring,
    SendingLimits,
    SignInsService,
    StaleRowsSweeper,
    TokenMint,
    UserRateLimit,
  ],
})
export class SignInModule {}
