import { Module } from '@nestjs/common';
import { SamplesService } from './samples/samples.service.ts';

@Module({ providers: [SamplesService] })
export class IngestionModule {}
