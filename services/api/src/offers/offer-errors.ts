import { ApiNotFoundResponse } from '@nestjs/swagger';
import { ApiError } from '../http/api-error.ts';

export function offerNotFound(): ApiError {
  return new ApiError('offer_not_found', 'There is no offer with this id.');
}

export const DescribeOfferNotFound = ApiNotFoundResponse({ description: '`offer_not_found`' });
