const MAX_PROBLEMS_SHOWN = 20;
const MAX_QUOTED_LENGTH = 60;

/** A bank that was refused. The message is for the operator, and nothing was changed. */
export class BankError extends Error {
  constructor(readonly problems: readonly string[]) {
    super(['The bank was not imported, and nothing has changed:', ...problems].join('\n  '));
  }
}

/** Gathers a folder's faults, so that the operator can mend several in one go. */
export class Problems {
  private readonly found: string[] = [];

  add(place: string, message: string): void {
    if (this.found.length === MAX_PROBLEMS_SHOWN) throw new BankError([...this.found, 'There are more.']);
    this.found.push(`${place}: ${message}`);
  }

  /** For a fault that makes further checks pointless. */
  stop(place: string, message: string): never {
    throw new BankError([...this.found, `${place}: ${message}`]);
  }

  throwIfAny(): void {
    if (this.found.length > 0) throw new BankError(this.found);
  }
}

/** Shows a value from a file without letting it flood or control the terminal. */
export function quoted(value: string): string {
  return JSON.stringify(value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value);
}
