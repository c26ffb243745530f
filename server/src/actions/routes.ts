import {
  actionItemSchema,
  actionStateUpdateSchema,
  idParamsSchema,
} from '@tabard/contract';
import type { ServerContext } from '../context';
import type { ApiServer } from '../http/ApiServer';
import { updateActionState } from './updateActionState';

export function registerActionRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
  app.post(
    '/actions/:id/state',
    {
      config: { access: 'agent' },
      schema: {
        summary: 'Report the state of an action item',
        params: idParamsSchema,
        body: actionStateUpdateSchema,
        response: { 200: actionItemSchema },
      },
    },
    ({ agentSession, params, body }) =>
      updateActionState(context, agentSession, params.id, body),
  );
}
