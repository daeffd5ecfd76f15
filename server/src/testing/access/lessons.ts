import type { AccessRow } from './row';

export const lessonAccess: AccessRow[] = [];
