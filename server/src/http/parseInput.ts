export { parseInput } from './validation';
