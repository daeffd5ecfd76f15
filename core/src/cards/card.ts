import type { Published } from '../publishing/published';

export const MAX_CARD_STUDENTS = 2000;

export interface CardContent {
  title: string;
  questionIds: string[];
  /** A student finds only their own id here. */
  assignedTo: string[];
}

export interface TeacherCard extends Published, CardContent {
  createdBy: string;
  createdAt: string;
}
