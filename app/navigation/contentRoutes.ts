import type { RouteEntry } from './types';

export type ContentParams = {
  TeacherCards: undefined;
  Lessons: undefined;
  Slides: undefined;
  Video: undefined;
  CardList: undefined;
};

export const CONTENT_ROUTES: RouteEntry[] = [];
