import type { Published } from '../publishing/published';

export const MAX_CARD_STUDENTS = 2000;

/** The refusal of a card that names someone who is not a student of the school. */
export const STUDENT_LEFT = 'unknown_card_student';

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
