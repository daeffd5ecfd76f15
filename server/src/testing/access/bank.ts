import type { AccessRow } from './row';

export const bankAccess: AccessRow[] = [];
