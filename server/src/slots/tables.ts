export interface SlotTables {}
