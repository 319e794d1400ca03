/** A transaction failed and was rolled back. */
export class SaveError extends Error {
  constructor(public cause: unknown) {
    super('The change could not be saved');
    this.name = 'SaveError';
  }
}

/**
 * `unreadable`: the file is damaged or out of reach. `newer`: a later Lull wrote
 * it. `unwritable`: it needs a migration, which could not be saved.
 */
export type OpenFailure = 'unreadable' | 'newer' | 'unwritable';

/** The database could not be opened, and was left as it was. */
export class OpenError extends Error {
  constructor(
    public reason: OpenFailure,
    public cause?: unknown,
  ) {
    super(`The database could not be opened: ${reason}`);
    this.name = 'OpenError';
  }
}
