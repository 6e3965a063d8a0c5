import type { Language } from '@tolotra/shared';
import type { Sql } from '../database/sql-database.ts';

export interface LatestCode {
  nonce: string;
  language: Language;
  lastSentAt: Date;
  expiresAt: Date;
  used: boolean;
  wrongTries: number;
}

/**
 * Makes every other request about this number, in any process, wait until the transaction ends,
 * then reads the code of its last SMS.
 */
export async function lockLatestCode(sql: Sql, phoneKey: string): Promise<LatestCode | undefined> {
  // A statement of its own: the read must see what the lock's last holder wrote.
  await sql.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [phoneKey]);
  const [latest] = await sql.query<LatestCode>(
    `SELECT code_nonce AS nonce, language, sent_at AS "lastSentAt",
            code_expires_at AS "expiresAt", code_used AS used,
            (SELECT count(*) FROM wrong_guesses guess
             WHERE guess.phone_key = $1 AND guess.code_nonce = sms.code_nonce) AS "wrongTries"
     FROM sms_sends sms WHERE phone_key = $1 ORDER BY id DESC LIMIT 1`,
    [phoneKey],
  );
  return latest;
}
