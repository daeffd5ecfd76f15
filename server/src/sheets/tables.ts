export interface SheetTables {}
