import { Injectable } from '@nestjs/common';
import type { Language } from '@tolotra/shared';
import { SqlDatabase } from '../database/sql-database.ts';
import { tasteColumns, type TasteRow } from '../matching/taste-sql.ts';
import type { PushProgress, PushState } from './push-plan.ts';

export interface Recipient extends TasteRow {
  userId: string;
  state: PushState;
  language: Language;
  tokens: string[] | null;
  /** Among the offers that are new to this user. */
  swipedIds: string[] | null;
}

export interface Outcome {
  recipient: Recipient;
  progress: PushProgress;
}

const RECIPIENTS_PER_CLAIM = 50;

/** $1 is the time, and $2 the latest catalogue version that added an offer. */
const IS_DUE = `mode <> 'off'
  AND (next_summary_at <= $1 OR (mode = 'instant' AND alerts_version < $2))
  AND (retry_at IS NULL OR retry_at <= $1)
  AND (claimed_until IS NULL OR claimed_until <= now())
  AND (SELECT true FROM profiles WHERE user_id = n.user_id)`;

// The claim outlasts five alerts and a summary that each take the longest time allowed.
const CLAIM = `
  WITH claimed AS (
    UPDATE notification_settings SET claimed_until = now() + interval '90 seconds'
    WHERE user_id = ANY(ARRAY(
      SELECT user_id FROM notification_settings n WHERE user_id > $3 AND ${IS_DUE}
      ORDER BY user_id LIMIT ${RECIPIENTS_PER_CLAIM} FOR UPDATE SKIP LOCKED))
    RETURNING *
  )
  SELECT n.user_id AS "userId", mode, daily_time AS "dailyTime", timezone, min_score AS "minScore",
    alerts_version AS "alertsVersion", summary_version AS "summaryVersion",
    to_json(alerted_ids) AS "alertedIds", last_alert_at AS "lastAlertAt",
    alerts_that_day AS "alertsThatDay", last_summary_at AS "lastSummaryAt",
    next_summary_at AS "nextSummaryAt", failed_sends AS "failedSends", retry_at AS "retryAt",
    (SELECT language FROM users WHERE id = n.user_id),
    (SELECT json_agg(token) FROM push_tokens WHERE user_id = n.user_id) AS tokens,
    (SELECT json_agg(offer_id) FROM swipes s WHERE user_id = n.user_id
      AND (SELECT added_in FROM offer_versions WHERE offer_id = s.offer_id) > n.summary_version
    ) AS "swipedIds",
    taste.*
  FROM claimed n,
    LATERAL (SELECT ${tasteColumns()} FROM profiles p WHERE p.user_id = n.user_id LIMIT 1) taste
  ORDER BY n.user_id`;

// The user may have saved new settings since the claim; what those set is kept.
const RELEASE = `
  UPDATE notification_settings n SET
    alerts_version = greatest(n.alerts_version, r."alertsVersion"),
    summary_version = greatest(n.summary_version, r."summaryVersion"),
    next_summary_at = CASE WHEN n.next_summary_at = r."claimedSummaryAt"
      THEN r."nextSummaryAt" ELSE n.next_summary_at END,
    alerted_ids = r."alertedIds", last_alert_at = r."lastAlertAt",
    alerts_that_day = r."alertsThatDay", last_summary_at = r."lastSummaryAt",
    failed_sends = r."failedSends", retry_at = r."retryAt", claimed_until = NULL
  FROM json_to_recordset($1::text::json) AS r(
    "userId" uuid, "alertsVersion" integer, "summaryVersion" integer, "alertedIds" uuid[],
    "lastAlertAt" timestamptz, "alertsThatDay" integer, "lastSummaryAt" timestamptz,
    "claimedSummaryAt" timestamptz, "nextSummaryAt" timestamptz,
    "failedSends" integer, "retryAt" timestamptz)
  WHERE n.user_id = r."userId" AND n.user_id = ANY($2::uuid[])`;

/** The users who may be owed a push. A claimed user belongs to one process until released. */
@Injectable()
export class Recipients {
  constructor(private readonly database: SqlDatabase) {}

  async anyDue(now: Date, lastAddedIn: number): Promise<boolean> {
    const text = `SELECT 1 FROM notification_settings n WHERE ${IS_DUE} LIMIT 1`;
    return (await this.database.query(text, [now, lastAddedIn])).length > 0;
  }

  async claim(now: Date, lastAddedIn: number, afterUserId: string): Promise<Recipient[]> {
    const rows = await this.database.query<Omit<Recipient, 'state'> & PushState>(CLAIM, [
      now,
      lastAddedIn,
      afterUserId,
    ]);
    return rows.map(({ userId, language, tokens, swipedIds, criteria, likes, ...state }) => {
      return { userId, language, tokens, swipedIds, criteria, likes, state };
    });
  }

  async release(outcomes: Outcome[]): Promise<void> {
    if (outcomes.length === 0) return;
    const rows = outcomes.map(({ recipient, progress }) => ({
      ...progress,
      userId: recipient.userId,
      claimedSummaryAt: recipient.state.nextSummaryAt,
    }));
    await this.database.query(RELEASE, [JSON.stringify(rows), rows.map(({ userId }) => userId)]);
  }
}
