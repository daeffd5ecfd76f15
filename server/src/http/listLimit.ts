import type { FastifyRequest } from 'fastify';
import { invalidRequest } from './failure';

/** How many records `?limit=` asks for; without it, all. */
export function limitOf(request: FastifyRequest): number {
  const { limit } = request.query as { limit?: unknown };
  if (limit === undefined) return Number.MAX_SAFE_INTEGER;
  if (!/^[1-9]\d{0,8}$/.test(String(limit))) throw invalidRequest('limit must be a whole number above 0', 'limit');
  return Number(limit);
}
