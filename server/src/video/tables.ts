export interface VideoTables {
  /** At most one row: every school on the server shows the same video. */
  examVideo: { key: string; ticketSecret: string };
}
