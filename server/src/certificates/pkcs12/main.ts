// The entry point of the child process of `convertPkcs12`. It reads one request and writes one result.
import { json } from 'node:stream/consumers';
import { ApiError } from '../../http/ApiError';
import { decodePkcs12 } from './decodePkcs12';
import { encodePkcs12 } from './encodePkcs12';
import type { Pkcs12Request, Pkcs12Result } from './convertPkcs12';

function handleRequest({
  contentBase64,
  password,
}: Pkcs12Request): Pkcs12Result {
  try {
    const content = Buffer.from(contentBase64, 'base64');
    const identity = decodePkcs12(content, password);
    return {
      certificatePem: identity.certificate.toString(),
      contentBase64: encodePkcs12(identity, password).toString('base64'),
    };
  } catch (error) {
    const fieldErrors = error instanceof ApiError && error.body.field_errors;
    return {
      fieldErrors: fieldErrors || {
        content_base64: 'This is not a readable PKCS#12 file',
      },
    };
  }
}

const request = (await json(process.stdin)) as Pkcs12Request;
process.stdout.write(JSON.stringify(handleRequest(request)));
