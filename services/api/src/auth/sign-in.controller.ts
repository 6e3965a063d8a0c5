import { Body, Controller, HttpCode, Ip, Post, Res } from '@nestjs/common';
import { ApiResponse, ApiTags } from '@nestjs/swagger';
import type { TokenPair, VerifiedSignIn } from '@tolotra/shared';
import { checkPhone } from '@tolotra/shared/phone';
import type { PhoneProblem } from '@tolotra/shared/phone';
import {
  codeGuessSchema,
  codeRequestSchema,
  refreshTokenBodySchema,
  tokenPairSchema,
  verifiedSignInSchema,
} from '@tolotra/shared/schemas/auth';
import type { CodeGuess, CodeRequest, RefreshTokenBody } from '@tolotra/shared/schemas/auth';
import type { Response } from 'express';
import { Settings } from '../config/settings.ts';
import { ApiRefusal } from '../http/api-refusal.ts';
import { Public } from '../http/public.decorator.ts';
import { CodeCheckingService } from './code-checking.service.ts';
import { CodeSendingService } from './code-sending.service.ts';
import { SignInsService } from './sign-ins.service.ts';

const PHONE_PROBLEMS: Record<PhoneProblem, string> = {
  empty: 'is empty',
  bad_characters: 'has characters that no phone number has',
  unknown_country: 'starts with no known calling code',
  too_short: 'has too few digits for its country',
  too_long: 'has too many digits for its country',
  bad_start: 'starts with too many zeros',
};

function withE164<Input extends { phone: string }>(input: Input): Input {
  const check = checkPhone(input.phone);
  if (!check.valid)
    throw new ApiRefusal('invalid_phone', `phone: ${PHONE_PROBLEMS[check.problem]}`);
  return { ...input, phone: check.e164 };
}

@ApiTags('Sign-in')
@Controller('auth')
export class SignInController {
  constructor(
    private readonly sending: CodeSendingService,
    private readonly checking: CodeCheckingService,
    private readonly signIns: SignInsService,
    private readonly settings: Settings,
  ) {}

  @Post('request-code')
  @HttpCode(204)
  @Public('Sends a sign-in code by SMS')
  @ApiResponse({ status: 204, description: 'Retry-After gives the wait before a resend.' })
  @ApiResponse({
    status: 429,
    description: '`resend_too_soon`, `too_many_wrong_codes` or `sms_budget_spent`',
  })
  @ApiResponse({ status: 503, description: '`sms_unavailable`: nothing was sent or spent.' })
  async requestCode(
    @Body({ schema: codeRequestSchema }) body: CodeRequest,
    @Ip() address: string | undefined,
    @Res({ passthrough: true }) response: Response,
  ): Promise<void> {
    await this.sending.send(withE164(body), address);
    response.setHeader('Retry-After', this.settings.smsResendSeconds);
  }

  @Post('verify')
  @HttpCode(200)
  @Public('Signs in with the code, and creates the account if the number has none')
  @ApiResponse({ status: 200, standardSchema: verifiedSignInSchema })
  @ApiResponse({ status: 401, description: '`wrong_code` with `attemptsLeft`, or `code_expired`' })
  @ApiResponse({ status: 423, description: '`code_locked`, until a new code is sent.' })
  verify(@Body({ schema: codeGuessSchema }) body: CodeGuess): Promise<VerifiedSignIn> {
    return this.checking.verify(withE164(body));
  }

  @Post('refresh')
  @HttpCode(200)
  @Public('Trades a refresh token for new tokens; safe to repeat')
  @ApiResponse({ status: 200, standardSchema: tokenPairSchema })
  @ApiResponse({ status: 401, description: '`invalid_refresh_token`: the sign-in has ended.' })
  refresh(@Body({ schema: refreshTokenBodySchema }) body: RefreshTokenBody): Promise<TokenPair> {
    return this.signIns.refresh(body.refreshToken);
  }

  @Post('sign-out')
  @HttpCode(204)
  @Public("Ends one phone's sign-in, its access tokens and its pushes")
  signOut(@Body({ schema: refreshTokenBodySchema }) body: RefreshTokenBody): Promise<void> {
    return this.signIns.signOut(body.refreshToken);
  }
}
