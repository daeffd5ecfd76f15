import type { AccessRow } from './row';

export const notificationAccess: AccessRow[] = [];
