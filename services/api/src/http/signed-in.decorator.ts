import { createParamDecorator } from '@nestjs/common';
import type { ExecutionContext } from '@nestjs/common';

export interface Caller {
  userId: string;
  signInId: string;
}

export interface CallerRequest {
  caller?: Caller;
}

/** Gives a closed route the `Caller` whose access token came with the request. */
export const SignedIn = createParamDecorator(
  (_: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<CallerRequest>().caller,
);
