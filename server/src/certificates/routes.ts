import {
  buildPageSchema,
  certificateSchema,
  idParamsSchema,
  newCertificateSchema,
  pageQuerySchema,
} from '@tabard/contract';
import type { ServerContext } from '../context';
import type { ApiServer } from '../http/ApiServer';
import { NO_CONTENT_RESPONSE } from '../http/responses';
import { addCertificate } from './addCertificate';
import { deleteCertificate } from './deleteCertificate';
import { listCertificates } from './listCertificates';

export function registerCertificateRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
  app.get(
    '/certificates',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'List certificates by name',
        querystring: pageQuerySchema,
        response: { 200: buildPageSchema(certificateSchema) },
      },
    },
    ({ session, query }) => listCertificates(context, session.orgId, query),
  );

  app.post(
    '/certificates',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Add a PEM, DER or PKCS#12 certificate',
        body: newCertificateSchema,
        response: { 201: certificateSchema },
      },
    },
    ({ session, body }, reply) => {
      reply.status(201);
      return addCertificate(context, session.orgId, body);
    },
  );

  app.delete(
    '/certificates/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Delete a certificate that no policy uses',
        params: idParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ session, params }, reply) => {
      await deleteCertificate(context.db, session.orgId, params.id);
      reply.status(204);
    },
  );
}
