import { Module } from '@nestjs/common';
import type { DynamicModule } from '@nestjs/common';
import { SettingsModule } from '../config/settings.module.ts';
import type { Surroundings } from '../config/settings.module.ts';
import type { ConnectedDatabase } from '../database/connected-database.ts';
import { DatabaseModule } from '../database/database.module.ts';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { FavouritesModule } from '../favourites/favourites.module.ts';
import { IngestionModule } from '../ingestion/ingestion.module.ts';
import { BackgroundJobsModule } from '../jobs/jobs.module.ts';
import { MatchingModule } from '../matching/matching.module.ts';
import { AlertsModule } from '../notifications/notifications.module.ts';
import { OffersModule } from '../offers/offers.module.ts';
import { CandidateProfilesModule } from '../profiles/profiles.module.ts';
import { SwipesModule } from '../swipes/swipes.module.ts';
import { SignInModule } from '../auth/auth.module.ts';

@Module({
  imports: [
    AccountsModule,
    FavouritesModule,
    IngestionModule,
    BackgroundJobsModule,
    MatchingModule,
    AlertsModule,
    OffersModule,
    CandidateProfilesModule,
    SwipesModule,
    SignInModule,
  ],
})
export class RootModule {
  static of(surroundings: Surroundings, database: ConnectedDatabase): DynamicModule {
    return {
      module: RootModule,
      imports: [SettingsModule.of(surroundings), DatabaseModule.on(database)],
    };
  }
}
