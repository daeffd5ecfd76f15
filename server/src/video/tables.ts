export interface VideoTables {}
