import type { AccessRow } from './row';

export const cardAccess: AccessRow[] = [];
