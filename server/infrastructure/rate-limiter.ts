import { ApiError, ERRORS } from '@protocol/errors';
import { SECOND_MS, type RateLimitName, type RateLimits } from '@protocol/limits';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';

/** Counts per server process. */
export class RateLimiter {
  private readonly limiters = new Map<RateLimitName, RateLimiterMemory>();

  constructor(private readonly limits: RateLimits) {}

  async consumePoints(name: RateLimitName, key: string, points = 1): Promise<void> {
    try {
      await this.getLimiter(name).consume(key, points);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw new ApiError(ERRORS.rateLimited, { retryAfterMs: rejection.msBeforeNext });
    }
  }

  private getLimiter(name: RateLimitName): RateLimiterMemory {
    let limiter = this.limiters.get(name);
    if (!limiter) {
      const { points, durationMs } = this.limits[name];
      limiter = new RateLimiterMemory({ points, duration: durationMs / SECOND_MS });
      this.limiters.set(name, limiter);
    }
    return limiter;
  }
}
