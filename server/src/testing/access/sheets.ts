import type { AccessRow } from './row';

export const sheetAccess: AccessRow[] = [];
