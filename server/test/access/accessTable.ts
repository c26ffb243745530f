export const SUCCESS = '2xx';

const ANY_MEMBER = {
  noToken: 401,
  expiredToken: 401,
  deactivatedMember: 401,
  closedEnrollment: 410,
  foreignAdmin: SUCCESS,
  otherEmployee: SUCCESS,
  employee: SUCCESS,
  admin: SUCCESS,
};
const ANYONE = {
  ...ANY_MEMBER,
  noToken: SUCCESS,
  expiredToken: SUCCESS,
  deactivatedMember: SUCCESS,
  closedEnrollment: SUCCESS,
};
const OWN_MEMBERS = { ...ANY_MEMBER, foreignAdmin: 422 };
// Only the `admin` caller has not enrolled a tablet.
const ANY_TABLET = { ...ANY_MEMBER, admin: 403 };
const OWN_TABLET = { ...ANY_TABLET, otherEmployee: 404, foreignAdmin: 404 };
const ANY_ADMIN = { ...ANY_MEMBER, employee: 403, otherEmployee: 403 };
const OWN_ADMIN = { ...ANY_ADMIN, foreignAdmin: 404 };

/** The status that each caller gets for the route's request in support/validRequests.ts. */
export const ACCESS_TABLE = {
  'GET /health': ANYONE,
  'GET /downloads/:id': ANYONE,
  'GET /enrollments/:id/status': ANYONE,

  'POST /checkin': ANY_TABLET,
  'POST /unenroll-request': ANY_TABLET,
  'GET /payloads/:id/file': OWN_TABLET,
  'POST /payloads/:id/download-url': OWN_TABLET,
  'POST /actions/:id/state': OWN_TABLET,
  'POST /messages/:id/read': OWN_TABLET,

  'POST /enrollment-codes/validate': OWN_MEMBERS,
  'POST /enroll': OWN_MEMBERS,
  'GET /enrollment-codes': ANY_ADMIN,
  'POST /enrollment-codes': OWN_ADMIN,
  'POST /enrollment-codes/:code/revoke': OWN_ADMIN,

  'GET /devices': ANY_ADMIN,
  'GET /devices/count': ANY_ADMIN,
  'GET /devices/ids': ANY_ADMIN,
  'GET /devices/summary': ANY_ADMIN,
  'GET /devices/export': ANY_ADMIN,
  'GET /devices/:id': OWN_ADMIN,
  'PATCH /devices/:id': OWN_ADMIN,
  'GET /devices/:id/events': OWN_ADMIN,
  'GET /devices/:id/enrollments': OWN_ADMIN,
  'GET /devices/:id/compliance-history': OWN_ADMIN,
  'GET /devices/:id/commands': OWN_ADMIN,
  'PUT /devices/:id/usage': OWN_ADMIN,
  'DELETE /devices/:id/unenroll-request': OWN_ADMIN,
  'POST /devices/retirement-preview': OWN_ADMIN,
  'POST /devices/target-preview': OWN_ADMIN,

  'GET /assets': ANY_ADMIN,
  'GET /assets/summary': ANY_ADMIN,
  'POST /assets': ANY_ADMIN,
  'PATCH /assets': OWN_ADMIN,
  'GET /assets/:id': OWN_ADMIN,
  'PATCH /assets/:id': OWN_ADMIN,
  'POST /asset-state-changes': OWN_ADMIN,
  'POST /devices/:id/asset-link': OWN_ADMIN,
  'DELETE /assets/:id': OWN_ADMIN,
  'POST /imports/preview': ANY_ADMIN,
  'POST /imports': ANY_ADMIN,
  'GET /imports/status': ANY_ADMIN,

  'GET /groups': ANY_ADMIN,
  'POST /groups': ANY_ADMIN,
  'PATCH /groups/:id': OWN_ADMIN,
  'POST /group-assignments': OWN_ADMIN,
  'DELETE /groups/:id': OWN_ADMIN,

  'GET /policies': ANY_ADMIN,
  'POST /policies': OWN_ADMIN,
  'GET /policies/:id': OWN_ADMIN,
  'POST /policies/:id/preview': OWN_ADMIN,
  'PUT /policies/:id': OWN_ADMIN,
  'PUT /policies/:id/scope': OWN_ADMIN,
  'POST /policy-assignments': OWN_ADMIN,
  'DELETE /policies/:id': OWN_ADMIN,
  'GET /certificates': ANY_ADMIN,
  'POST /certificates': ANY_ADMIN,
  'POST /certificates/:id/replace': OWN_ADMIN,
  'DELETE /certificates/:id': OWN_ADMIN,

  'POST /commands': ANY_ADMIN,
  'POST /commands/:id/cancel': OWN_ADMIN,
  'POST /commands/:id/resend': OWN_ADMIN,
  'GET /messages': ANY_ADMIN,
  'GET /messages/:id/recipients': OWN_ADMIN,
  'POST /messages': OWN_ADMIN,
  'GET /alerts': ANY_ADMIN,
  'POST /alerts/:id/read': OWN_ADMIN,
  'POST /alerts/read-all': ANY_ADMIN,

  'GET /members': ANY_ADMIN,
  'POST /members': ANY_ADMIN,
  'GET /members/:user_id': OWN_ADMIN,
  'PATCH /members/:user_id': OWN_ADMIN,
  'POST /members/:user_id/erase': OWN_ADMIN,
  'GET /audit-events': ANY_ADMIN,
  'GET /audit-events/export': ANY_ADMIN,

  'GET /me': ANY_MEMBER,
  'PUT /me/password': ANY_MEMBER,
  'POST /auth/login': { ...ANYONE, noToken: 401, deactivatedMember: 401 },
  'POST /auth/refresh': { ...ANY_MEMBER, expiredToken: SUCCESS },
  // Last, because some tests call every route in this order with one session.
  'POST /auth/logout': ANY_MEMBER,
};

export const ROUTES = Object.keys(ACCESS_TABLE);

export const ADMIN_WRITE_ROUTES = ROUTES.filter(
  route =>
    ACCESS_TABLE[route].employee === 403 &&
    !route.startsWith('GET') &&
    !route.endsWith('preview'),
);

export function getAuthorizedClient(route, { device, adminClient }) {
  return ACCESS_TABLE[route].employee === SUCCESS ? device.client : adminClient;
}
