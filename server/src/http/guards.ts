import type { Role, User } from '@quiz/core/accounts/user';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { userOfToken } from '../accounts/tokens';
import type { Context } from '../context';
import { Failure, unauthorized } from './failure';
import { rateLimiter } from './rateLimit';

export type Access = 'anyone' | 'signedIn' | Role;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyInstance {
    /** Who may call each route, by "METHOD /path". */
    accessByRoute: Map<string, Access>;
  }
  interface FastifyRequest {
    caller: User | null;
  }
}

/** Route options that say who may call it. The server does not start while a route lacks them. */
export function allow(access: Access): { config: { access: Access } } {
  return { config: { access } };
}

export function callerOf(request: FastifyRequest): User {
  if (!request.caller) throw unauthorized();
  return request.caller;
}

export function tokenOf(request: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function guardRoutes(app: FastifyInstance, context: Context): void {
  app.decorate('accessByRoute', new Map<string, Access>());
  app.decorateRequest('caller', null);
  const limitRate = rateLimiter(app, context.settings.rateLimit);

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${String(method)} ${url} does not say who may call it`);
    for (const each of [method].flat()) if (each !== 'HEAD') app.accessByRoute.set(`${each} ${url}`, config.access);
  });

  // Runs before the body is read, so a stranger's upload costs nothing.
  app.addHook('onRequest', async (request) => {
    const { access = 'anyone' } = request.routeOptions.config;
    const token = tokenOf(request);
    if (token) request.caller = await userOfToken(context, token);
    await limitRate(request);
    if (access === 'anyone') return;
    const { role } = callerOf(request);
    if (access !== 'signedIn' && access !== role) throw new Failure(403, 'forbidden', `Only a ${access} may do this`);
  });
}
