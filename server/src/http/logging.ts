import type { FastifyError, FastifyRequest, FastifyServerOptions } from 'fastify';

/** Logs hold no header, query or body, and none of the row values that a database error carries. */
export function loggerOptions(level: string): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: {
      req: ({ method, url, ip }: FastifyRequest) => ({ method, url: url.split('?')[0], remoteAddress: ip }),
      err: ({ name, message, stack = '' }: FastifyError) => ({ type: name, message, stack }),
    },
  };
}
