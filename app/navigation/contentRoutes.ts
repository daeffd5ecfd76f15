import type { ComponentType } from 'react';
import { lazily } from '../components/lazily';
import type * as ContentScreens from '../screens/contentScreens';
import type { RouteEntry } from './types';

export type ContentParams = {
  TeacherCards: undefined;
  CardList: undefined;
  CardBuilder: { cardId?: string } | undefined;
  Lessons: undefined;
  Lesson: { lessonId: string };
  LessonEditor: { lessonId?: string } | undefined;
  Slides: undefined;
  SlideEditor: undefined;
  Video: undefined;
};

function screen(name: keyof typeof ContentScreens): ComponentType {
  return lazily(async () => (await import('../screens/contentScreens'))[name]);
}

export const CONTENT_ROUTES: RouteEntry[] = [
  { name: 'TeacherCards', path: 'cards', screen: screen('TeacherCardsScreen'), only: 'student' },
  { name: 'CardList', path: 'cards', screen: screen('CardListScreen'), only: 'teacher' },
  { name: 'CardBuilder', path: 'card-builder/:cardId?', screen: screen('CardBuilderScreen'), only: 'teacher' },
  { name: 'Lessons', path: 'lessons', screen: screen('LessonsScreen') },
  { name: 'Lesson', path: 'lessons/:lessonId', screen: screen('LessonScreen') },
  { name: 'LessonEditor', path: 'lesson-editor/:lessonId?', screen: screen('LessonEditorScreen'), only: 'teacher' },
  { name: 'Slides', path: 'slides', screen: screen('SlidesScreen') },
  { name: 'SlideEditor', path: 'slide-editor', screen: screen('SlideEditorScreen'), only: 'teacher' },
  { name: 'Video', path: 'video', screen: screen('VideoScreen') },
];
