import { Injectable, Logger } from '@nestjs/common';
import { Settings } from '../config/settings.ts';
import type { Sql } from '../database/sql-database.ts';
import { ApiRefusal } from '../http/api-refusal.ts';
import { DAY_MS, earlier, HOUR_MS, secondsUntil, WRONG_TRIES_PER_DAY } from './sign-in-rules.ts';

export interface Requester {
  phoneKey: string;
  addressKey: string;
  abroad: boolean;
}

// Every window slides. A limit of N is reached while the Nth latest row is inside the window, and
// lifts when that row leaves it.
const NTH_LATEST_SENDS = `
  SELECT
    (SELECT sent_at FROM sms_sends WHERE phone_key = $1 AND sent_at > $3
     ORDER BY sent_at DESC OFFSET $5::int - 1 LIMIT 1) AS phone,
    (SELECT sent_at FROM sms_sends WHERE address_key = $2 AND sent_at > $4
     ORDER BY sent_at DESC OFFSET $6::int - 1 LIMIT 1) AS address,
    (SELECT sent_at FROM sms_sends WHERE sent_at > $4
     ORDER BY sent_at DESC OFFSET $7::int - 1 LIMIT 1) AS everyone,
    (SELECT sent_at FROM sms_sends WHERE abroad AND sent_at > $3
     ORDER BY sent_at DESC OFFSET greatest($8::int - 1, 0) LIMIT 1) AS abroad`;

/** Each check throws the 429 that says when to come back. The caller holds the number's lock. */
@Injectable()
export class SendingLimits {
  private readonly logger = new Logger(SendingLimits.name);
  private readonly warnedAt = new Map<string, Date>();

  constructor(private readonly settings: Settings) {}

  async checkWrongTries(sql: Sql, phoneKey: string, now: Date): Promise<void> {
    const dayAgo = earlier(now, DAY_MS);
    const [nthLatest] = await sql.query<{ guessedAt: Date }>(
      `SELECT guessed_at AS "guessedAt" FROM wrong_guesses WHERE phone_key = $1 AND guessed_at > $2
       ORDER BY guessed_at DESC OFFSET ${WRONG_TRIES_PER_DAY - 1} LIMIT 1`,
      [phoneKey, dayAgo],
    );
    if (!nthLatest) return;
    throw new ApiRefusal(
      'too_many_wrong_codes',
      'Too many wrong codes were tried for this number.',
      {
        retryAfterSeconds: secondsUntil(nthLatest.guessedAt, dayAgo),
      },
    );
  }

  checkWait(lastSentAt: Date, now: Date): void {
    const wait = this.settings.smsResendSeconds;
    // Another process's clock may be ahead of ours.
    const retryAfterSeconds = Math.min(wait, wait + secondsUntil(lastSentAt, now));
    if (retryAfterSeconds <= 0) return;
    throw new ApiRefusal('resend_too_soon', 'A code was just sent to this number.', {
      retryAfterSeconds,
    });
  }

  /** Holds a lock that all numbers share, since two of the budgets do. Record the SMS next. */
  async checkBudgets(sql: Sql, requester: Requester, now: Date): Promise<void> {
    const { perPhonePerDay, perAddressPerHour, perHour, foreignPerDay } = this.settings.smsBudgets;
    const [dayAgo, hourAgo] = [earlier(now, DAY_MS), earlier(now, HOUR_MS)];
    await sql.query(`SELECT pg_advisory_xact_lock(hashtext('tolotra sms budgets'))`);
    const [nth] = await sql.query<Record<string, Date | null>>(NTH_LATEST_SENDS, [
      ...[requester.phoneKey, requester.addressKey, dayAgo, hourAgo],
      ...[perPhonePerDay, perAddressPerHour, perHour, foreignPerDay],
    ]);
    const nthAbroad = foreignPerDay === 0 ? now : nth?.abroad;

    const waits = [
      this.waitFor('SMS_PER_PHONE_PER_DAY', nth?.phone, dayAgo),
      this.waitFor('SMS_PER_ADDRESS_PER_HOUR', nth?.address, hourAgo),
      this.waitFor('SMS_PER_HOUR', nth?.everyone, hourAgo),
      this.waitFor('SMS_FOREIGN_PER_DAY', requester.abroad ? nthAbroad : null, dayAgo),
    ];
    const retryAfterSeconds = Math.max(...waits);
    if (retryAfterSeconds === 0) return;
    throw new ApiRefusal('sms_budget_spent', 'Too many codes were sent.', { retryAfterSeconds });
  }

  /** Also tells the operator, at most once an hour, which budget is turning people away. */
  private waitFor(budget: string, nthLatest: Date | null | undefined, windowStart: Date): number {
    if (!nthLatest) return 0;
    const warnedAt = this.warnedAt.get(budget);
    if (!warnedAt || warnedAt <= earlier(windowStart, HOUR_MS)) {
      this.warnedAt.set(budget, windowStart);
      this.logger.warn(`Refusing to send codes: ${budget} is spent`);
    }
    return secondsUntil(nthLatest, windowStart);
  }
}
