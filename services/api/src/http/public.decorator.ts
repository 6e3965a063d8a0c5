import { applyDecorators, SetMetadata } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';

export const OPEN_ROUTE = Symbol('open route');

/** Opens a route to callers who are not signed in. Every other route is closed. */
export function Public(summary: string): MethodDecorator {
  return applyDecorators(SetMetadata(OPEN_ROUTE, true), ApiOperation({ summary, security: [] }));
}
