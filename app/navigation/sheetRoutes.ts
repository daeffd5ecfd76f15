import { lazily } from '../components/lazily';
import type { RouteEntry } from './types';

type DraftPage = { draftId: string };

export type SheetParams = {
  ExamSheet: { sheetId?: string } | undefined;
  Student: { studentId: string };
  SchoolSheet: { sheetId: string; saved?: 'yes' };
  SheetForm: DraftPage;
  SheetPicker: DraftPage;
  SheetPreview: DraftPage;
};

type TeacherScreens = typeof import('../screens/teacher/sheetScreens');

export function teacherScreen(name: keyof TeacherScreens): RouteEntry['screen'] {
  return lazily(async () => (await import('../screens/teacher/sheetScreens'))[name]);
}

export const SHEET_ROUTES: RouteEntry[] = [
  {
    name: 'ExamSheet',
    path: 'exam-sheet/:sheetId?',
    screen: lazily(async () => (await import('../screens/sheet/ExamSheetScreen')).ExamSheetScreen),
    only: 'student',
  },
  { name: 'Student', path: 'student/:studentId', screen: teacherScreen('StudentScreen'), only: 'teacher' },
  { name: 'SchoolSheet', path: 'sheet/:sheetId', screen: teacherScreen('SchoolSheetScreen'), only: 'teacher' },
  { name: 'SheetForm', path: 'draft/:draftId', screen: teacherScreen('SheetFormScreen'), only: 'teacher' },
  { name: 'SheetPicker', path: 'draft/:draftId/add', screen: teacherScreen('SheetPickerScreen'), only: 'teacher' },
  { name: 'SheetPreview', path: 'draft/:draftId/check', screen: teacherScreen('SheetPreviewScreen'), only: 'teacher' },
];
