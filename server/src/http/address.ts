import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** The client as limits count it. One IPv6 subscriber holds a whole /64, so that is one client. */
export function addressOf({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
