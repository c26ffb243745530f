import {
  buildAssetSummary,
  buildFleetSummary,
  buildPage,
} from '../../support/consoleBuilders';
import type { Routes } from './http';
import type { StandInState } from './StandInState';

const LIST_PATHS = [
  '/devices',
  '/devices/:id/commands',
  '/devices/:id/events',
  '/devices/:id/compliance-history',
  '/devices/:id/enrollments',
  '/policies',
  '/certificates',
  '/enrollment-codes',
  '/messages',
  '/messages/:id/recipients',
  '/members',
  '/groups',
  '/assets',
  '/audit-events',
];

/** An empty organisation. A test sets the routes that it needs. */
export function createConsoleRoutes(state: StandInState): Routes {
  return {
    ...Object.fromEntries(
      LIST_PATHS.map(path => [`GET ${path}`, () => buildPage([])]),
    ),
    'GET /devices/count': () => ({ device_count: 0 }),
    'GET /devices/summary': () => buildFleetSummary(),
    'GET /assets/summary': () => buildAssetSummary(),
    'GET /alerts': () => ({
      ...buildPage(state.alerts),
      unread_count: state.alerts.filter(alert => alert.read_at === null).length,
    }),
  };
}
