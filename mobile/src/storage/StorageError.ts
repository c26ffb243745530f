/** `message` is written for users. */
export class StorageError extends Error {
  constructor() {
    super('Tabard cannot save on this tablet. Free up some storage.');
  }
}
