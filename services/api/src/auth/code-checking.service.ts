import { Injectable } from '@nestjs/common';
import type { VerifiedSignIn } from '@tolotra/shared';
import type { CodeGuess } from '@tolotra/shared/schemas/auth';
import { Clock } from '../config/clock.ts';
import { SqlDatabase } from '../database/sql-database.ts';
import type { Sql } from '../database/sql-database.ts';
import { ApiRefusal } from '../http/api-refusal.ts';
import { Keyring, sameSecret } from './keyring.ts';
import { lockLatestCode } from './latest-code.ts';
import { TRIES_PER_CODE } from './sign-in-rules.ts';
import { SignInsService } from './sign-ins.service.ts';

function wrongGuess(wrongTries: number): ApiRefusal {
  const attemptsLeft = TRIES_PER_CODE - wrongTries;
  return attemptsLeft > 0
    ? new ApiRefusal('wrong_code', 'That is not the code.', { attemptsLeft })
    : new ApiRefusal('code_locked', 'Too many wrong tries. Ask for a new code.');
}

@Injectable()
export class CodeCheckingService {
  constructor(
    private readonly database: SqlDatabase,
    private readonly keyring: Keyring,
    private readonly signIns: SignInsService,
    private readonly clock: Clock,
  ) {}

  async verify(guess: CodeGuess): Promise<VerifiedSignIn> {
    // A refusal is returned, not thrown, so that the try it spent is committed.
    const verdict = await this.database.transaction((sql) => this.judge(sql, guess));
    if (verdict instanceof ApiRefusal) throw verdict;
    return verdict;
  }

  private async judge(sql: Sql, guess: CodeGuess): Promise<VerifiedSignIn | ApiRefusal> {
    const { phone, code, requestId } = guess;
    const phoneKey = this.keyring.keyOf('phone', phone);
    const requestKey = requestId && this.keyring.keyOf('verify request', phone, code, requestId);
    const latest = await lockLatestCode(sql, phoneKey);
    const now = this.clock.now();

    const repeated = requestKey && (await this.signIns.justOpenedBy(sql, requestKey));
    if (repeated) return repeated;

    if (latest && latest.wrongTries >= TRIES_PER_CODE) return wrongGuess(latest.wrongTries);
    if (!latest || latest.used || latest.expiresAt <= now) {
      return new ApiRefusal('code_expired', 'No code is valid for this number. Ask for a new one.');
    }

    if (!sameSecret(this.keyring.codeOf(latest.nonce), code)) {
      const spent = await sql.query(
        `INSERT INTO wrong_guesses (phone_key, code_nonce, request_key, guessed_at)
         SELECT $1, $2, $3, $4 WHERE NOT EXISTS (
           SELECT FROM wrong_guesses WHERE phone_key = $1 AND code_nonce = $2 AND request_key = $3)
         RETURNING id`,
        [phoneKey, latest.nonce, requestKey, now],
      );
      return wrongGuess(latest.wrongTries + spent.length);
    }

    await sql.query(
      'UPDATE sms_sends SET code_used = true WHERE phone_key = $1 AND code_nonce = $2',
      [phoneKey, latest.nonce],
    );
    return this.signIns.open(sql, { phone, language: latest.language, requestKey });
  }
}
