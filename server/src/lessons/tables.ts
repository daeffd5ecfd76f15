import type { Published } from '@quiz/core/publishing/published';

export interface LessonTables {
  /** `imageKeys` is JSON. */
  reviewLessons: Published & { title: string; topicId: string; updatedAt: number; imageKeys: string; body: string };
}
