import {
  buildPageSchema,
  commandCreationSchema,
  commandListQuerySchema,
  commandSchema,
  deviceTargetSchema,
  idParamsSchema,
  newCommandSchema,
  repeatableRequestSchema,
  retirementPreviewSchema,
} from '@tabard/contract';
import type { ServerContext } from '../context';
import type { ApiServer } from '../http/ApiServer';
import { listCommands } from './commandHistory';
import { cancelCommand, issueCommands, resendCommand } from './issueCommands';
import { previewRetirement } from './retirement';

export function registerCommandRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
  app.post(
    '/commands',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Send a command to devices',
        body: newCommandSchema,
        response: { 200: commandCreationSchema },
      },
    },
    request => issueCommands(context, request.session, request.body),
  );

  app.post(
    '/commands/:id/cancel',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Cancel a queued command',
        params: idParamsSchema,
        response: { 200: commandSchema },
      },
    },
    request => cancelCommand(context, request.session, request.params.id),
  );

  app.post(
    '/commands/:id/resend',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Send a failed command again, as a new command',
        params: idParamsSchema,
        body: repeatableRequestSchema,
        response: { 200: commandSchema },
      },
    },
    request =>
      resendCommand(
        context,
        request.session,
        request.params.id,
        request.body?.request_id,
      ),
  );

  app.get(
    '/devices/:id/commands',
    {
      config: { access: 'admin' },
      schema: {
        summary: "List a device's commands, newest first",
        params: idParamsSchema,
        querystring: commandListQuerySchema,
        response: { 200: buildPageSchema(commandSchema) },
      },
    },
    ({ session, params, query }) =>
      listCommands(context.db, session.orgId, params.id, query),
  );

  app.post(
    '/devices/retirement-preview',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'List the credentials that retired devices would keep',
        body: deviceTargetSchema,
        response: { 200: retirementPreviewSchema },
      },
    },
    request => previewRetirement(context, request.session, request.body),
  );
}
