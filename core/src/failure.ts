/** The body of every refusal from the API. */
export interface FailureBody {
  code: string;
  message: string;
  /** The request field at fault, where there is one. */
  field?: string;
}
