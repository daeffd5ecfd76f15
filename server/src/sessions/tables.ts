export interface SessionTables {
  sessions: { id: string; schoolId: string; startsAt: number; endsAt: number; capacity: number };
  seats: { sessionId: string; studentId: string; reminded: number };
}
