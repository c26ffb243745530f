export { useUnreadAlertCount } from './alerts';
