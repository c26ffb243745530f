import forge from 'node-forge';
import { expect, it, vi } from 'vitest';
import { convertPkcs12 } from '../../src/certificates/pkcs12/convertPkcs12';
import { readFixture } from '../support/certificates';

const PKCS12 = readFixture('rsa-aes.p12');

it("derives no key on the server's event loop", async () => {
  const generateKey = vi.spyOn(forge.pkcs12, 'generateKey');

  await convertPkcs12(PKCS12, 'secret');

  expect(generateKey).not.toHaveBeenCalled();
});

it('refuses a file that is not open before the timeout', async () => {
  const timeoutMs = 1;

  const result = convertPkcs12(PKCS12, 'secret', timeoutMs);

  await expect(result).rejects.toHaveProperty(
    'body.field_errors.content_base64',
    expect.stringContaining('takes too long to open'),
  );
});
