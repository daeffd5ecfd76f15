import type { Category } from '../accounts/user';
import { groupBy } from '../collections';
import type { Question } from './question';

export type QuestionsByTopic = ReadonlyMap<string, readonly Question[]>;

export function isAskedIn(question: Question, category: Category): boolean {
  return !question.retired && question.categories.includes(category);
}

/** One edition's questions, looked up in the ways that cards need. Each view is built on first use. */
export class QuestionIndex {
  private byId?: Map<string, Question>;
  private byGroup?: Map<string, Question[]>;
  private readonly byCategory = new Map<Category, QuestionsByTopic>();

  constructor(readonly all: readonly Question[]) {}

  get(id: string): Question | undefined {
    if (!this.byId) {
      this.byId = new Map();
      for (const question of this.all) this.byId.set(question.id, question);
    }
    return this.byId.get(id);
  }

  /** The questions among these ids that a new card may ask. */
  current(ids: readonly string[]): Question[] {
    return ids.flatMap((id) => this.get(id) ?? []).filter((question) => !question.retired);
  }

  topicsOf(category: Category): QuestionsByTopic {
    let topics = this.byCategory.get(category);
    if (!topics) {
      const asked = this.all.filter((question) => isAskedIn(question, category));
      topics = groupBy(asked, (question) => question.topicId);
      this.byCategory.set(category, topics);
    }
    return topics;
  }

  inGroup(group: string): Question[] {
    this.byGroup ??= groupBy(this.all, (question) => question.group);
    return this.byGroup.get(group)?.filter((question) => !question.retired) ?? [];
  }

  /** The true statements about the same sign or rule. A group can hold several figures, so the figure must match. */
  explaining({ id, group, imageKey }: Pick<Question, 'id' | 'group' | 'imageKey'>): Question[] {
    return this.inGroup(group).filter((other) => other.correct && other.imageKey === imageKey && other.id !== id);
  }
}
