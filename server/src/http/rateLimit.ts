import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { MINUTE_MS } from '../durations';
import { addressOf } from './address';
import { TooManyTries } from './failure';

type Limiter = (request: FastifyRequest) => Promise<void>;

/** Counts by user where there is one, so a class behind one address does not share an allowance. */
export function rateLimiter(app: FastifyInstance, perMinute: number): Limiter {
  let count: ReturnType<FastifyInstance['createRateLimit']> | undefined;
  void app.register(rateLimit, {
    global: false,
    max: perMinute,
    timeWindow: MINUTE_MS,
    keyGenerator: (request: FastifyRequest) => request.caller?.id ?? addressOf(request),
  });
  return async (request: FastifyRequest): Promise<void> => {
    count ??= app.createRateLimit();
    const use = await count(request);
    if (!use.isAllowed && use.isExceeded) throw new TooManyTries(use.ttl);
  };
}
