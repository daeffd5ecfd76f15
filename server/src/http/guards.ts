import type { Role, User } from '@quiz/core/accounts/user';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { userOfToken } from '../accounts/tokens';
import type { Context } from '../context';
import { Failure } from './failure';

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

function unauthorized(): Failure {
  return new Failure(401, 'unauthorized', 'Sign in first');
}

export function callerOf(request: FastifyRequest): User {
  if (!request.caller) throw unauthorized();
  return request.caller;
}

export function tokenOf(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw unauthorized();
  return token;
}

export function guardRoutes(app: FastifyInstance, context: Context): void {
  app.decorate('accessByRoute', new Map<string, Access>());
  app.decorateRequest('caller', null);

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${String(method)} ${url} does not say who may call it`);
    for (const each of [method].flat()) if (each !== 'HEAD') app.accessByRoute.set(`${each} ${url}`, config.access);
  });

  // Runs before the body is read, so a stranger's upload costs nothing.
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (request.is404 || access === 'anyone') return;
    request.caller = (await userOfToken(context, tokenOf(request))) ?? null;
    const { role } = callerOf(request);
    if (access !== 'signedIn' && access !== role) throw new Failure(403, 'forbidden', `Only a ${access} may do this`);
  });
}
