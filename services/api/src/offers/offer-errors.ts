import { ApiNotFoundResponse } from '@nestjs/swagger';
import { ApiRefusal } from '../http/api-refusal.ts';

export function offerNotFound(): ApiRefusal {
  return new ApiRefusal('offer_not_found', 'There is no offer with this id.');
}

export const DescribeOfferNotFound = ApiNotFoundResponse({ description: '`offer_not_found`' });
