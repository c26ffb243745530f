export { matchSearchWords } from '../db/expressions';
