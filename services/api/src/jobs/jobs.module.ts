import { Module } from '@nestjs/common';
import { JobRunner } from './job-runner.service.ts';

@Module({ providers: [JobRunner], exports: [JobRunner] })
export class BackgroundJobsModule {}
