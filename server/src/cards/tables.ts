import type { Published } from '@quiz/core/publishing/published';

export interface CardTables {
  /** `questionIds` is JSON. */
  cards: Published & { title: string; questionIds: string; createdBy: string; createdAt: number };
  cardAssignments: { cardId: string; studentId: string };
}
