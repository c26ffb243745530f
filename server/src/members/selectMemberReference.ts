export { selectMemberReference } from '../db/expressions';
