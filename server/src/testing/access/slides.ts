import type { AccessRow } from './row';

export const slideAccess: AccessRow[] = [];
