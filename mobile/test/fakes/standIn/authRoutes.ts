import {
  accountSchema,
  codeRequestSchema,
  enrollRequestSchema,
  loginRequestSchema,
  refreshRequestSchema,
} from '@tabard/contract';
import {
  buildErrorResponse,
  ENROLLMENT_CLOSED,
  NOT_FOUND,
  type Routes,
  type StandInRequest,
} from './http';
import type { StandInState } from './StandInState';

export const PUBLIC_ROUTES = [
  'POST /auth/login',
  'POST /auth/refresh',
  'GET /enrollments/:id/status',
];

export function createAuthRoutes(state: StandInState): Routes {
  function getSession({ accessToken }: StandInRequest) {
    return state.authenticateToken('access_token', accessToken);
  }

  function getValidCode({ body }: StandInRequest) {
    const request = codeRequestSchema.parse(body);
    const validCode = state.codes.find(
      ({ code, remainingUses }) => code === request.code && remainingUses > 0,
    );
    if (!validCode) {
      throw buildErrorResponse(422, 'invalid', 'Code invalid or expired');
    }
    return validCode;
  }

  return {
    'POST /auth/login': ({ body }) => {
      const login = loginRequestSchema.parse(body);
      const member = state.members.find(
        ({ email, password }) =>
          email === login.email && password === login.password,
      );
      if (!member) {
        return buildErrorResponse(
          401,
          'invalid_credentials',
          'Wrong e-mail or password',
        );
      }
      const enrollment = state.enrollments.find(
        ({ id }) => id === login.enrollment_id,
      );
      if (login.enrollment_id && enrollment?.member !== member) {
        return NOT_FOUND;
      }
      return enrollment?.isClosed
        ? ENROLLMENT_CLOSED
        : state.addSession(member, enrollment ?? null).tokens;
    },
    'POST /auth/refresh': ({ body }) => {
      const { refresh_token } = refreshRequestSchema.parse(body);
      return state.authenticateToken('refresh_token', refresh_token).tokens;
    },
    'POST /auth/logout': request => {
      getSession(request).isRevoked = true;
    },
    'GET /me': request => {
      const { member, enrollment } = getSession(request);
      return accountSchema.parse({
        ...member,
        enrollment_id: enrollment?.id ?? null,
      });
    },
    'PUT /me/password': () => undefined,
    'POST /enrollment-codes/validate': request => ({
      organisation_name: getSession(request).member.organisation.name,
      location_enabled: getValidCode(request).isLocationEnabled,
    }),
    'GET /enrollments/:id/status': (_request, enrollmentId) => {
      const enrollment = state.enrollments.find(
        ({ id }) => id === enrollmentId,
      );
      if (!enrollment) {
        return NOT_FOUND;
      }
      return enrollment.isClosed ? ENROLLMENT_CLOSED : undefined;
    },
    'POST /enroll': request => {
      const { request_id } = enrollRequestSchema.parse(request.body);
      const session = getSession(request);
      let enrollment = state.enrollments.find(
        ({ requestId }) => request_id && requestId === request_id,
      );
      if (!enrollment) {
        getValidCode(request).remainingUses -= 1;
        enrollment = state.addEnrollment(session.member, request_id);
      }
      session.enrollment = enrollment;
      return { enrollment_id: enrollment.id, device: state.view.device };
    },
  };
}
