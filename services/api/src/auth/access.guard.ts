import { Injectable } from '@nestjs/common';
import type { CanActivate, ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request, RequestHandler, Response } from 'express';
import passport from 'passport';
import { ExtractJwt, Strategy } from 'passport-jwt';
import type { VerifiedCallback } from 'passport-jwt';
import { Clock } from '../config/clock.ts';
import { ApiRefusal } from '../http/api-refusal.ts';
import { OPEN_ROUTE } from '../http/public.decorator.ts';
import type { CallerRequest } from '../http/signed-in.decorator.ts';
import { Keyring } from './keyring.ts';
import { SignInsService } from './sign-ins.service.ts';
import { ACCESS_TOKEN_ALGORITHM } from './token-mint.ts';
import type { AccessClaims } from './token-mint.ts';
import { UserRateLimit } from './user-rate-limit.ts';

/** Stands before every route that is not marked public. */
@Injectable()
export class AccessGuard implements CanActivate {
  // Passed to passport as an object: its registry of names is shared by the whole process.
  private readonly strategy: Strategy;

  constructor(
    keyring: Keyring,
    private readonly reflector: Reflector,
    private readonly signIns: SignInsService,
    private readonly rateLimit: UserRateLimit,
    private readonly clock: Clock,
  ) {
    this.strategy = new Strategy(
      {
        jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
        // It goes straight to jsonwebtoken, which takes a KeyObject.
        secretOrKey: keyring.accessTokenKey as unknown as Buffer,
        algorithms: [ACCESS_TOKEN_ALGORITHM],
        // Checked here instead, against the injected clock.
        ignoreExpiration: true,
      },
      (claims: AccessClaims, done: VerifiedCallback) =>
        done(null, claims.exp * 1000 > this.clock.now().getTime() && claims),
    );
  }

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.get<boolean>(OPEN_ROUTE, context.getHandler())) return true;

    const request = context.switchToHttp().getRequest<Request & CallerRequest>();
    const response = context.switchToHttp().getResponse<Response>();
    const claims = await this.readClaims(request, response);
    // Asking the database each time is what makes a sign-out hold at once, in every process.
    if (!claims || !(await this.signIns.isOpen(claims.sid))) {
      response.setHeader('WWW-Authenticate', 'Bearer');
      throw new ApiRefusal('unauthorized', 'The access token is missing, expired or revoked.');
    }
    await this.rateLimit.count(claims.sub);
    request.caller = { userId: claims.sub, signInId: claims.sid };
    return true;
  }

  private readClaims(request: Request, response: Response): Promise<AccessClaims | false> {
    return new Promise((resolve, reject) => {
      const settle = (error: Error | null, claims: AccessClaims | false): void =>
        error ? reject(error) : resolve(claims);
      const authenticate = passport.authenticate(this.strategy, settle) as RequestHandler;
      void authenticate(request, response, reject);
    });
  }
}
