export interface ExamVideo {
  /** The file's name under /media; null until the operator loads one. */
  key: string | null;
}

/** A browser's player cannot send a token, so it is given an address that carries its own permission. */
export interface VideoTicket {
  path: string;
}
