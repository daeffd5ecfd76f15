import type { AccessRow } from './row';

export const videoAccess: AccessRow[] = [];
