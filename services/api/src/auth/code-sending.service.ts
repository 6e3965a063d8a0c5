import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DEFAULT_LANGUAGE, SMS_CODE_LIFE_SECONDS } from '@tolotra/shared';
import type { Language } from '@tolotra/shared';
import { MADAGASCAR_CALLING_CODE } from '@tolotra/shared/phone';
import type { CodeRequest } from '@tolotra/shared/schemas/auth';
import { Clock } from '../config/clock.ts';
import { SqlDatabase } from '../database/sql-database.ts';
import type { Sql } from '../database/sql-database.ts';
import { ApiRefusal } from '../http/api-refusal.ts';
import { SmsSender } from '../sms/sms-sender.ts';
import type { Sms } from '../sms/sms-sender.ts';
import { clientNetwork } from './client-network.ts';
import { codeSms } from './code-sms.ts';
import { Keyring } from './keyring.ts';
import { lockLatestCode } from './latest-code.ts';
import type { LatestCode } from './latest-code.ts';
import { SendingLimits } from './sending-limits.ts';
import { MIN_LIFE_TO_REPEAT_CODE_MS, MINUTE_MS, TRIES_PER_CODE } from './sign-in-rules.ts';

function codeToSend(latest: LatestCode | undefined, now: Date): { nonce: string; expiresAt: Date } {
  const repeatable =
    latest &&
    !latest.used &&
    latest.wrongTries < TRIES_PER_CODE &&
    latest.expiresAt.getTime() - now.getTime() >= MIN_LIFE_TO_REPEAT_CODE_MS;
  if (repeatable) return latest;
  return { nonce: randomUUID(), expiresAt: new Date(now.getTime() + SMS_CODE_LIFE_SECONDS * 1000) };
}

@Injectable()
export class CodeSendingService {
  constructor(
    private readonly database: SqlDatabase,
    private readonly keyring: Keyring,
    private readonly limits: SendingLimits,
    private readonly smsSender: SmsSender,
    private readonly clock: Clock,
  ) {}

  /** The SMS is recorded first and sent outside the transaction, so a slow gateway holds no lock. */
  async send(request: CodeRequest, address: string | undefined): Promise<void> {
    const { id, sms } = await this.database.transaction((sql) =>
      this.record(sql, request, address),
    );
    if ((await this.smsSender.send(sms)) !== 'refused') return;

    await this.database.query('DELETE FROM sms_sends WHERE id = $1', [id]);
    throw new ApiRefusal('sms_unavailable', 'The SMS could not be sent. Try again in a moment.');
  }

  private async record(
    sql: Sql,
    { phone, language }: CodeRequest,
    address: string | undefined,
  ): Promise<{ id: number; sms: Sms }> {
    const phoneKey = this.keyring.keyOf('phone', phone);
    const addressKey = this.keyring.keyOf('address', clientNetwork(address));
    const abroad = !phone.startsWith(`+${MADAGASCAR_CALLING_CODE}`);
    const latest = await lockLatestCode(sql, phoneKey);
    const now = this.clock.now();

    await this.limits.checkWrongTries(sql, phoneKey, now);
    // Before the budgets: whoever lost the reply to the last SMS allowed must learn that it left.
    if (latest) this.limits.checkWait(latest.lastSentAt, now);
    await this.limits.checkBudgets(sql, { phoneKey, addressKey, abroad }, now);

    const { nonce, expiresAt } = codeToSend(latest, now);
    const [recorded] = await sql.query<{ id: number; language: Language }>(
      `INSERT INTO sms_sends
         (phone_key, address_key, abroad, sent_at, code_nonce, code_expires_at, language)
       VALUES ($1, $2, $3, $4, $5, $6,
               coalesce($7, (SELECT language FROM users WHERE phone = $8), $9))
       RETURNING id, language`,
      [phoneKey, addressKey, abroad, now, nonce, expiresAt, language, phone, DEFAULT_LANGUAGE],
    );
    const text = codeSms(this.keyring.codeOf(nonce), recorded!.language);
    const validMinutes = Math.floor((expiresAt.getTime() - now.getTime()) / MINUTE_MS);
    return { id: recorded!.id, sms: { to: phone, text, validMinutes } };
  }
}
