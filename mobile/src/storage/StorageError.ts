import { UserFacingError } from '../utils/getErrorMessage';

export class StorageError extends UserFacingError {
  constructor() {
    super('Tabard cannot save on this tablet. Free up some storage.');
  }
}
