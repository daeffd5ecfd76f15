import type { RouteEntry } from './types';

export type SheetParams = { ExamSheet: { sheetId?: string } | undefined };

export const SHEET_ROUTES: RouteEntry[] = [];
