import { Module } from '@nestjs/common';
import { CandidateProfileController } from './profiles.controller.ts';
import { CandidateProfiles } from './profiles.service.ts';

@Module({ controllers: [CandidateProfileController], providers: [CandidateProfiles] })
export class CandidateProfilesModule {}
