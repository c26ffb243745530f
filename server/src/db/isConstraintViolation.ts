export { isConstraintViolation } from './errors';
