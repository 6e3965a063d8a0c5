import { Body, Controller, Get, Put } from '@nestjs/common';
import { ApiNotFoundResponse, ApiOkResponse, ApiOperation, ApiTags } from '@nestjs/swagger';
import type { ProfileCriteria, SavedProfile } from '@tolotra/shared';
import { profileCriteriaSchema, savedProfileSchema } from '@tolotra/shared/schemas/profile';
import { SignedIn, type Caller } from '../http/signed-in.decorator.ts';
import { CandidateProfiles } from './profiles.service.ts';

@ApiTags('Profile')
@Controller('profile')
export class CandidateProfileController {
  constructor(private readonly profiles: CandidateProfiles) {}

  @Get()
  @ApiOperation({ summary: "Reads the user's criteria" })
  @ApiOkResponse({ standardSchema: savedProfileSchema })
  @ApiNotFoundResponse({ description: '`profile_missing`' })
  read(@SignedIn() { userId }: Caller): Promise<SavedProfile> {
    return this.profiles.read(userId);
  }

  @Put()
  @ApiOperation({ summary: "Replaces the user's criteria, and keeps past swipes" })
  @ApiOkResponse({ standardSchema: savedProfileSchema })
  save(
    @SignedIn() { userId }: Caller,
    @Body({ schema: profileCriteriaSchema }) criteria: ProfileCriteria,
  ): Promise<SavedProfile> {
    return this.profiles.save(userId, criteria);
  }
}
