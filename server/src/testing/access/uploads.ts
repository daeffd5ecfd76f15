import type { AccessRow } from './row';

export const uploadAccess: AccessRow[] = [];
