import type { AccessRow } from './row';

export const sessionAccess: AccessRow[] = [];
