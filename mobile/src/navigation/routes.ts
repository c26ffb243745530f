export type * from '../routing/routes';
