import type { Attempt } from '../quiz/attempt';
import type { ErrorRecord } from '../quiz/progress';

export const MAX_ATTEMPTS_PER_SYNC = 100;
export const MAX_RECORDS_PER_SYNC = 10_000;

export type RejectionCode = 'invalid_attempt' | 'unknown_bank' | 'unknown_question' | 'id_taken';

export interface SyncRequest {
  attempts: Attempt[];
  errorRecords: ErrorRecord[];
  cursor?: string | null;
}

export interface SyncReply {
  accepted: string[];
  rejected: { id: string; code: RejectionCode }[];
  /** Attempts past the cursor. One that this request sent comes back only if the server graded it differently. */
  attempts: Attempt[];
  errorRecords: ErrorRecord[];
  cursor: string;
  more: boolean;
  /** The cursor was not known, as after a restore: the server may lack what it once accepted, so send it all again. */
  restarted?: true;
}
