import type { AccessRow } from './row';

export const slotAccess: AccessRow[] = [];
