import type { RouteEntry } from './types';

export type SheetParams = { ExamSheet: undefined };

export const SHEET_ROUTES: RouteEntry[] = [];
