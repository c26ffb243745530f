import {
  buildPageSchema,
  certificateSchema,
  certificateUploadSchema,
  idParamsSchema,
  newCertificateSchema,
  pageQuerySchema,
  repeatableRequestSchema,
} from '@tabard/contract';
import type { ServerContext } from '../context';
import type { ApiServer } from '../http/ApiServer';
import { NO_CONTENT_RESPONSE } from '../http/responses';
import { listCertificates } from './readCertificates';
import { addCertificates, deleteCertificate } from './writeCertificates';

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
        summary:
          'Add the certificates of a PEM, DER, PKCS#7 or PKCS#12 file (200 when none is new)',
        body: newCertificateSchema,
        response: {
          200: certificateUploadSchema,
          201: certificateUploadSchema,
        },
      },
    },
    async ({ session, body }, reply) => {
      const upload = await addCertificates(context, session, body);
      reply.status(
        upload.certificates.some(({ is_new }) => is_new) ? 201 : 200,
      );
      return upload;
    },
  );

  app.delete(
    '/certificates/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Delete a certificate that no policy uses',
        params: idParamsSchema,
        body: repeatableRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ session, params, body }, reply) => {
      await deleteCertificate(context, session, params.id, body?.request_id);
      reply.status(204);
    },
  );
}
