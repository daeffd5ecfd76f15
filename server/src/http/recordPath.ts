/** A route whose path names one record, as `:id`. */
export interface RecordPath {
  Params: { id: string };
}
