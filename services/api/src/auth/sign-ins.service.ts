import { Injectable } from '@nestjs/common';
import type { Account, Language, TokenPair, VerifiedSignIn } from '@tolotra/shared';
import { Clock } from '../config/clock.ts';
import { SqlDatabase } from '../database/sql-database.ts';
import type { Sql } from '../database/sql-database.ts';
import { ApiRefusal } from '../http/api-refusal.ts';
import { earlier, SIGN_IN_IDLE_LIFE_MS, VERIFY_REPEAT_MS } from './sign-in-rules.ts';
import { TokenMint } from './token-mint.ts';
import type { RefreshClaims } from './token-mint.ts';

interface Opening {
  phone: string;
  language: Language;
  requestKey: string | undefined;
}

type SignInRow = Account & RefreshClaims & { isNew: boolean };

const SIGN_IN_COLUMNS = `
  sign_in.id AS "signInId", sign_in.generation,
  account.id, account.phone, account.language, account.tutorial_done AS "tutorialDone",
  NOT EXISTS (SELECT FROM profiles WHERE user_id = account.id) AS "isNew"`;

/** A sign-in is one phone's stay in one account, from its code until it is revoked. */
@Injectable()
export class SignInsService {
  constructor(
    private readonly database: SqlDatabase,
    private readonly mint: TokenMint,
    private readonly clock: Clock,
  ) {}

  async open(sql: Sql, { phone, language, requestKey }: Opening): Promise<VerifiedSignIn> {
    // The update also locks the user, so a deletion in progress sees this sign-in and ends it.
    const [row] = await sql.query<SignInRow>(
      `WITH account AS (
         INSERT INTO users (phone, language, created_at) VALUES ($1, $2, $3)
         ON CONFLICT (phone) DO UPDATE SET language = excluded.language RETURNING *
       ), sign_in AS (
         INSERT INTO sign_ins (user_id, request_key, created_at, last_used_at)
         SELECT id, $4, $3, $3 FROM account RETURNING *
       )
       SELECT ${SIGN_IN_COLUMNS} FROM account, sign_in`,
      [phone, language, this.clock.now(), requestKey],
    );
    return this.describe(row!);
  }

  async justOpenedBy(sql: Sql, requestKey: string): Promise<VerifiedSignIn | undefined> {
    const [row] = await sql.query<SignInRow>(
      `SELECT ${SIGN_IN_COLUMNS} FROM sign_ins sign_in JOIN users account ON account.id = user_id
       WHERE request_key = $1 AND sign_in.created_at >= $2`,
      [requestKey, earlier(this.clock.now(), VERIFY_REPEAT_MS)],
    );
    return row && this.describe(row);
  }

  /**
   * A token always gives the one after it. The current token therefore rotates, and the one before
   * it gives the current one again, so a lost, late or parallel reply does no harm. An older token
   * shows that two phones hold this sign-in, and ends it. A newer one means that the database was
   * restored from a backup, and is honoured.
   */
  async refresh(refreshToken: string): Promise<TokenPair> {
    const claims = this.mint.readRefreshToken(refreshToken);
    if (claims) {
      const next = { ...claims, generation: claims.generation + 1 };
      const now = this.clock.now();
      const [signIn] = await this.database.query<{ userId: string }>(
        `UPDATE sign_ins SET generation = $2, last_used_at = $3
         WHERE id = $1 AND generation <= $2 AND last_used_at > $4 RETURNING user_id AS "userId"`,
        [next.signInId, next.generation, now, earlier(now, SIGN_IN_IDLE_LIFE_MS)],
      );
      if (signIn) return this.mint.issue(signIn.userId, next);
      await this.revoke(claims.signInId);
    }
    throw new ApiRefusal('invalid_refresh_token', 'This sign-in has ended. Sign in again.');
  }

  async signOut(refreshToken: string): Promise<void> {
    const claims = this.mint.readRefreshToken(refreshToken);
    if (claims) await this.revoke(claims.signInId);
  }

  async isOpen(signInId: string): Promise<boolean> {
    return (
      (await this.database.query('SELECT 1 FROM sign_ins WHERE id = $1', [signInId])).length > 0
    );
  }

  private async revoke(signInId: string): Promise<void> {
    await this.database.query('DELETE FROM sign_ins WHERE id = $1', [signInId]);
  }

  private describe({ signInId, generation, isNew, ...account }: SignInRow): VerifiedSignIn {
    return { ...this.mint.issue(account.id, { signInId, generation }), isNew, account };
  }
}
