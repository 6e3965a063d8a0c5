import { setImmediate as nextTurn } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { tasteOf } from '@tolotra/shared/score/taste';
import { Clock } from '../config/clock.ts';
import { SqlDatabase } from '../database/sql-database.ts';
import type { Catalogue } from '../matching/catalogue.ts';
import { planPushes, type NewMatches, type PushPlan } from './push-plan.ts';
import type { Recipient } from './recipients.service.ts';

export interface PlannedBatch {
  plans: Map<Recipient, PushPlan>;
  offerTitles: Map<string, string>;
}

@Injectable()
export class PushPlanner {
  constructor(
    private readonly database: SqlDatabase,
    private readonly clock: Clock,
  ) {}

  async plan(recipients: Recipient[], catalogue: Catalogue): Promise<PlannedBatch> {
    const { version } = catalogue;
    // Most users have seen the same versions, and so share one list of new rows.
    const rowsByVersion = new Map<number, number[]>();
    const rowsAfter = (seen: number): number[] => {
      const rows = rowsByVersion.get(seen) ?? catalogue.rowsAdded(seen, version);
      rowsByVersion.set(seen, rows);
      return rows;
    };

    const plans = new Map<Recipient, PushPlan>();
    for (const recipient of recipients) {
      const { state, tokens, criteria, likes, swipedIds } = recipient;
      const now = this.clock.now();
      const search = {
        taste: tasteOf(criteria, likes),
        excluded: new Set([...(swipedIds ?? []), ...state.alertedIds]),
        nowMs: now.getTime(),
      };
      // Nothing is saved up for a user who has no phone signed in.
      const newMatches: NewMatches = (seen, minScore) =>
        tokens ? catalogue.matchesAmong(rowsAfter(seen), search, minScore) : [];
      plans.set(recipient, planPushes(state, newMatches, version, now));
      await nextTurn();
    }
    return { plans, offerTitles: await this.readTitles([...plans.values()]) };
  }

  private async readTitles(plans: PushPlan[]): Promise<Map<string, string>> {
    const ids = new Set(plans.flatMap(({ alerts }) => alerts.map(({ id }) => id)));
    const rows = await this.database.query<{ id: string; title: string }>(
      'SELECT id, title FROM offers WHERE id = ANY($1::uuid[])',
      [[...ids]],
    );
    return new Map(rows.map(({ id, title }) => [id, title]));
  }
}
