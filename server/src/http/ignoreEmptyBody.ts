import type { onRequestHookHandler } from 'fastify';

/** Many HTTP clients send a content type without a body, which Fastify would refuse to parse. */
export const ignoreEmptyBody: onRequestHookHandler = (
  { raw: { headers } },
  _reply,
  done,
) => {
  const { 'content-length': contentLength = '0' } = headers;
  if (contentLength === '0' && headers['transfer-encoding'] === undefined) {
    delete headers['content-type'];
  }
  done();
};
