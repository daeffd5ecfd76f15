export interface BankTables {}
