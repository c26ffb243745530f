export { deriveKey } from './keys';
