import { isSampleId } from '../bank/question';
import type { Attempt, AttemptMode } from '../quiz/attempt';
import { wrongAnswers } from '../quiz/grading';
import { mergeProgress, type Progress } from '../quiz/progress';
import type { RejectionCode } from '../sync/protocol';

/** As much of an attempt as lists and statistics need; the whole of it is read only to show or send it. */
export interface AttemptSummary {
  id: string;
  mode: AttemptMode;
  finishedAt: number;
  size: number;
  wrongIds: string[];
  passed: boolean | null;
  sample: boolean;
  synced: boolean;
  refusal?: RejectionCode;
}

export interface SyncMark {
  cursor: string;
  /** Counts the replies applied, so the later mark wins without reading the server's cursor. */
  turn: number;
  /** The server went back to a backup, and has not been sent this device's attempts again yet. */
  mustResend?: boolean;
}

/** A piece of a student's history. Entries add up to the same history in any order and any number of times. */
export interface HistoryEntry {
  attempts: AttemptSummary[];
  progress: Progress[];
  mark?: SyncMark;
}

// An entry is cut by weight, counted in question ids, to stay under 500 kB even with the longest ids.
const MAX_ENTRY_WEIGHT = 10_000;
const SUMMARY_WEIGHT = 6;
const PROGRESS_WEIGHT = 2;

export function summarize(attempt: Attempt, synced: boolean): AttemptSummary {
  return {
    id: attempt.id,
    mode: attempt.mode,
    finishedAt: Date.parse(attempt.finishedAt),
    size: attempt.questionIds.length,
    wrongIds: wrongAnswers(attempt).map(({ questionId }) => questionId),
    passed: attempt.passed,
    sample: attempt.questionIds.some(isSampleId),
    synced,
  };
}

function deliveryRank({ synced, refusal }: AttemptSummary): number {
  if (synced) return 2;
  return refusal ? 1 : 0;
}

export class History {
  readonly attempts = new Map<string, AttemptSummary>();
  /** The attempts that the server does not hold: waiting, or refused. */
  readonly unsynced = new Map<string, AttemptSummary>();
  readonly progress = new Map<string, Progress>();
  mark?: SyncMark;

  add(entry: HistoryEntry): void {
    for (const summary of entry.attempts) {
      const known = this.attempts.get(summary.id);
      if (known && deliveryRank(known) > deliveryRank(summary)) continue;
      this.attempts.set(summary.id, summary);
      if (summary.synced) this.unsynced.delete(summary.id);
      else this.unsynced.set(summary.id, summary);
    }
    for (const progress of entry.progress) {
      this.progress.set(progress[0], mergeProgress(this.progress.get(progress[0]), progress));
    }
    if (entry.mark && entry.mark.turn > (this.mark?.turn ?? 0)) this.mark = entry.mark;
  }

  toEntry(): HistoryEntry {
    return { attempts: [...this.attempts.values()], progress: [...this.progress.values()], mark: this.mark };
  }
}

/** Cuts an entry into pieces that each fit a row. The mark goes in the last: it vouches for all before it. */
export function splitEntry({ attempts, progress, mark }: HistoryEntry): HistoryEntry[] {
  let piece: HistoryEntry = { attempts: [], progress: [] };
  const pieces = [piece];
  let weight = 0;
  const withRoomFor = (added: number): HistoryEntry => {
    if (weight + added > MAX_ENTRY_WEIGHT) {
      pieces.push((piece = { attempts: [], progress: [] }));
      weight = 0;
    }
    weight += added;
    return piece;
  };
  for (const item of progress) withRoomFor(PROGRESS_WEIGHT).progress.push(item);
  for (const summary of attempts) withRoomFor(SUMMARY_WEIGHT + summary.wrongIds.length).attempts.push(summary);
  piece.mark = mark;
  return pieces;
}
