/** The storage is full, locked or out of reach. Nothing was half written. */
export class StorageUnavailable extends Error {
  constructor(cause: unknown) {
    super('The database is unavailable', { cause });
  }
}

export class UniqueViolation extends Error {}

/** For `.catch`: turns a clash with a unique constraint into the given refusal. */
export function onClash(refusal: () => Error): (error: unknown) => never {
  return error => {
    throw error instanceof UniqueViolation ? refusal() : error;
  };
}
