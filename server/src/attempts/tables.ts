export interface AttemptTables {}
