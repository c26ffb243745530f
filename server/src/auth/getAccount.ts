export { getAccount } from './account';
