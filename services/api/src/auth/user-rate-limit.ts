import { Injectable } from '@nestjs/common';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Settings } from '../config/settings.ts';
import { ApiRefusal } from '../http/api-refusal.ts';

/** Counted in each process's memory: a shared count would add a write to every request. */
@Injectable()
export class UserRateLimit {
  private readonly limiter: RateLimiterMemory;

  constructor({ requestsPerUserPerMinute }: Settings) {
    this.limiter = new RateLimiterMemory({ points: requestsPerUserPerMinute, duration: 60 });
  }

  async count(userId: string): Promise<void> {
    await this.limiter.consume(userId).catch(({ msBeforeNext }: { msBeforeNext: number }) => {
      throw new ApiRefusal('too_many_requests', 'Too many requests from this account.', {
        retryAfterSeconds: Math.max(1, Math.ceil(msBeforeNext / 1000)),
      });
    });
  }
}
