import type { Attempt } from '@quiz/core/quiz/attempt';
import { gradeCard, toAnswerKey } from '@quiz/core/quiz/grading';
import type { RejectionCode, SyncReply } from '@quiz/core/sync/protocol';
import { isAnsweredCard } from '@quiz/core/sync/schemas';
import type { Catalog } from '../bank/catalog';

/** What the sender said of an attempt; none of it is believed. */
type Claim = Partial<Record<keyof Attempt, unknown>> | null;

export interface Regraded {
  attempts: Attempt[];
  rejected: SyncReply['rejected'];
  /** The attempts whose sender already holds the server's grading. */
  agreedIds: Set<string>;
}

async function regradeOne(catalog: Catalog, claim: Claim): Promise<Attempt | RejectionCode> {
  if (!isAnsweredCard(claim)) return 'invalid_attempt';
  const edition = await catalog.edition(claim.bankVersion);
  if (!edition) return 'unknown_bank';
  const correctAnswers = claim.questionIds.map((id) => edition.questions.get(id)?.correct);
  if (!correctAnswers.every((correct) => correct !== undefined)) return 'unknown_question';
  return gradeCard(claim, toAnswerKey(correctAnswers));
}

function agrees(claim: Claim, { answerKey, errors, passed }: Attempt): boolean {
  return claim?.answerKey === answerKey && claim.errors === errors && claim.passed === passed;
}

/** Grades each attempt by the edition that it started with. Of two with one id, the first counts. */
export async function regrade(catalog: Catalog, claims: Claim[]): Promise<Regraded> {
  const regraded: Regraded = { attempts: [], rejected: [], agreedIds: new Set() };
  for (const claim of claims) {
    const result = await regradeOne(catalog, claim);
    if (typeof result === 'string') {
      regraded.rejected.push({ id: typeof claim?.id === 'string' ? claim.id : '', code: result });
    } else if (!regraded.attempts.some(({ id }) => id === result.id)) {
      regraded.attempts.push(result);
      if (agrees(claim, result)) regraded.agreedIds.add(result.id);
    }
  }
  return regraded;
}
