export { useAppNavigation } from '../routing/useAppNavigation';
