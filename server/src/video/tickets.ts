import { createHmac } from 'node:crypto';
import { digest } from '../accounts/secrets';
import { HOUR_MS } from '../durations';
import type { StoredVideo } from './store';

export const TICKET_LIFETIME_MS = 12 * HOUR_MS;

function ticketUntil({ ticketSecret }: StoredVideo, expiresAt: number): string {
  return `${expiresAt}.${createHmac('sha256', ticketSecret).update(String(expiresAt)).digest('base64url')}`;
}

/** A ticket opens this one video and nothing else, so unlike a token it may stand in an address. */
export function issueTicket(video: StoredVideo, now: number): string {
  return ticketUntil(video, now + TICKET_LIFETIME_MS);
}

export function isValidTicket(video: StoredVideo, ticket: string, now: number): boolean {
  const expiresAt = Number.parseInt(ticket, 10);
  // Comparing digests tells a guesser nothing by its timing.
  return expiresAt > now && digest(ticket) === digest(ticketUntil(video, expiresAt));
}
