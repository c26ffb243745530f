import { checkinRequestSchema, checkinResponseSchema } from '@tabard/contract';
import { getBearerToken } from '../auth/accessControl';
import {
  authenticateToken,
  requireEnrollment,
} from '../auth/authenticateToken';
import type { AgentSession } from '../auth/Session';
import type { ServerContext } from '../context';
import type { ApiServer } from '../http/ApiServer';
import { runFullCheckin } from './runFullCheckin';
import { createUnchangedCheckinHandler } from './unchangedCheckins';

async function authenticateAgent(
  context: ServerContext,
  accessToken: string,
): Promise<AgentSession> {
  return requireEnrollment(
    await authenticateToken(context, 'access', accessToken),
  );
}

export function registerCheckinRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
  const tryUnchangedCheckin = createUnchangedCheckinHandler(context);

  app.post(
    '/checkin',
    {
      config: { access: 'handler' },
      // At `info`, a fleet's check-ins would be nearly all of the log.
      logLevel: 'warn',
      attachValidation: true,
      schema: {
        summary: "Upload a tablet's report and receive what changed for it",
        body: checkinRequestSchema,
        response: { 200: checkinResponseSchema },
      },
    },
    async request => {
      const accessToken = getBearerToken(request);
      if (request.validationError) {
        // As on every other route, a refused token takes precedence over an invalid body.
        await authenticateAgent(context, accessToken);
        throw request.validationError;
      }
      const unchangedResponse = await tryUnchangedCheckin({
        accessToken,
        request: request.body,
      });
      if (unchangedResponse) {
        return unchangedResponse;
      }
      const session = await authenticateAgent(context, accessToken);
      return runFullCheckin(context, session, request.body);
    },
  );
}
