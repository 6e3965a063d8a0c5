import { Module } from '@nestjs/common';
import { OfferViews } from './offer-views.service.ts';

@Module({ providers: [OfferViews], exports: [OfferViews] })
export class OffersModule {}
