import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import type { TokenPair } from '@tolotra/shared';
import { Clock } from '../config/clock.ts';
import { Settings } from '../config/settings.ts';
import { Keyring, sameSecret } from './keyring.ts';

export const ACCESS_TOKEN_ALGORITHM = 'HS256';

export interface AccessClaims {
  sub: string;
  sid: string;
  iat: number;
  exp: number;
}

export interface RefreshClaims {
  signInId: string;
  generation: number;
}

@Injectable()
export class TokenMint {
  private readonly jwt: JwtService;

  constructor(
    private readonly keyring: Keyring,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {
    this.jwt = new JwtService({
      secret: keyring.accessTokenKey,
      signOptions: { algorithm: ACCESS_TOKEN_ALGORITHM },
    });
  }

  issue(userId: string, refresh: RefreshClaims): TokenPair {
    const nowSeconds = this.clock.now().getTime() / 1000;
    const claims: AccessClaims = {
      sub: userId,
      sid: refresh.signInId,
      iat: Math.floor(nowSeconds),
      exp: Math.ceil(nowSeconds) + this.settings.accessTokenSeconds,
    };
    return { accessToken: this.jwt.sign(claims), refreshToken: this.refreshToken(refresh) };
  }

  /** Undefined for anything that this server did not issue. */
  readRefreshToken(token: string): RefreshClaims | undefined {
    const [signInId = '', generation] = token.split('.', 2);
    const claims = { signInId, generation: Number(generation) };
    return sameSecret(this.refreshToken(claims), token) ? claims : undefined;
  }

  private refreshToken({ signInId, generation }: RefreshClaims): string {
    const claims = `${signInId}.${generation}`;
    return `${claims}.${this.keyring.keyOf('refresh token', claims)}`;
  }
}
