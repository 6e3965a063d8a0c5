import { Injectable } from '@nestjs/common';
import { DEFAULT_NOTIFICATION_CHOICES, type NotificationChoices } from '@tolotra/shared';
import type { PushRegistration } from '@tolotra/shared/schemas/notifications';
import { Clock } from '../config/clock.ts';
import { Orm } from '../database/orm.ts';
import { SqlDatabase } from '../database/sql-database.ts';
import type { Caller } from '../http/signed-in.decorator.ts';
import { nextDailyTime } from './local-time.ts';

// Turning notifications on makes every offer so far old. Any other change keeps what is owed.
const SAVE_CHOICES = `
  INSERT INTO notification_settings AS n
    (user_id, mode, daily_time, timezone, min_score, next_summary_at, alerts_version, summary_version)
  SELECT $1::uuid, $2::notification_mode, $3, $4, $5::integer, $6::timestamptz, version, version
  FROM catalogue_version
  ON CONFLICT (user_id) DO UPDATE SET
    mode = excluded.mode, daily_time = excluded.daily_time, timezone = excluded.timezone,
    min_score = excluded.min_score,
    alerts_version = CASE WHEN n.mode = 'instant' THEN n.alerts_version ELSE excluded.alerts_version END,
    summary_version = CASE WHEN n.mode = 'off' THEN excluded.summary_version ELSE n.summary_version END,
    next_summary_at = CASE
      WHEN n.mode <> 'off' AND n.daily_time = excluded.daily_time AND n.timezone = excluded.timezone
      THEN n.next_summary_at ELSE excluded.next_summary_at END`;

const SAVE_TOKEN = `
  INSERT INTO push_tokens (token, sign_in_id, user_id, platform, updated_at)
  VALUES ($1, $2, $3, $4, $5)
  ON CONFLICT (token) DO UPDATE SET sign_in_id = $2, user_id = $3, platform = $4, updated_at = $5`;

@Injectable()
export class NotificationPreferences {
  constructor(
    private readonly database: SqlDatabase,
    private readonly orm: Orm,
    private readonly clock: Clock,
  ) {}

  async read(userId: string): Promise<NotificationChoices> {
    const select = { mode: true, dailyTime: true, timezone: true, minScore: true } as const;
    const saved = await this.orm.notificationSettings.findUnique({ where: { userId }, select });
    return saved ?? DEFAULT_NOTIFICATION_CHOICES;
  }

  async save(
    userId: string,
    { mode, dailyTime, timezone, minScore }: NotificationChoices,
  ): Promise<void> {
    const summaryAt = nextDailyTime(this.clock.now(), dailyTime, timezone);
    await this.database.query(SAVE_CHOICES, [
      userId,
      mode,
      dailyTime,
      timezone,
      minScore,
      summaryAt,
    ]);
  }

  /** A sign-in has one token, and a token has one sign-in: the last to register it. */
  async saveToken(
    { userId, signInId }: Caller,
    { token, platform }: PushRegistration,
  ): Promise<void> {
    await this.database.transaction(async (sql) => {
      const live = await sql.query('SELECT 1 FROM sign_ins WHERE id = $1 FOR NO KEY UPDATE', [
        signInId,
      ]);
      if (live.length === 0) return;
      await sql.query('DELETE FROM push_tokens WHERE sign_in_id = $1', [signInId]);
      await sql.query(SAVE_TOKEN, [token, signInId, userId, platform, this.clock.now()]);
    });
  }
}
