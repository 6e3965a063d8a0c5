import { Injectable } from '@nestjs/common';
import type { ProfileCriteria, SavedProfile, Sector } from '@tolotra/shared';
import { Clock } from '../config/clock.ts';
import { Orm } from '../database/orm.ts';
import type { Profile } from '../generated/client.ts';
import { ApiRefusal } from '../http/api-refusal.ts';

export function profileMissing(): ApiRefusal {
  return new ApiRefusal('profile_missing', 'Save a profile first.');
}

function toSavedProfile(row: Profile): SavedProfile {
  return { ...row, sectors: row.sectors as Sector[], updatedAt: row.updatedAt.toISOString() };
}

@Injectable()
export class CandidateProfiles {
  constructor(
    private readonly orm: Orm,
    private readonly clock: Clock,
  ) {}

  async read(userId: string): Promise<SavedProfile> {
    const row = await this.orm.profile.findUnique({ where: { userId } });
    if (!row) throw profileMissing();
    return toSavedProfile(row);
  }

  async save(userId: string, criteria: ProfileCriteria): Promise<SavedProfile> {
    const update = { ...criteria, updatedAt: this.clock.now() };
    const create = { userId, ...update };
    return toSavedProfile(await this.orm.profile.upsert({ where: { userId }, create, update }));
  }
}
