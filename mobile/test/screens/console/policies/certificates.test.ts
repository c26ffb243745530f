import type { Certificate } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../fakes/standIn/http';
import { buildCertificate, buildPage } from '../../../support/consoleBuilders';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../support/interactions';
import { openPolicies } from './openPolicies';

jest.useFakeTimers();

async function openCertificates(overrides: Partial<Certificate> = {}) {
  const { server } = await openPolicies();
  server.setResponse(
    'GET /certificates',
    buildPage([buildCertificate(overrides)]),
  );
  await pressControl('tab', 'Certificates');
  return server;
}

async function addCertificate(pemText: string) {
  await pressButton('New certificate');
  await fillField('Certificate name', 'Root');
  await fillField('PEM text', pemText);
  await pressButton('Add certificate');
}

async function deleteCertificate() {
  await pressButton(/Company root/);
  await pressButton('Delete certificate');
  await pressButton('Delete');
}

it.each([
  ['valid', 'Valid'],
  ['expiring', 'Expires soon'],
  ['expired', 'Expired'],
] as const)(
  'labels the validity %s as "%s"',
  async (validity, expectedLabel) => {
    await openCertificates({ validity });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  },
);

it("shows an opened certificate's issuer and fingerprint", async () => {
  await openCertificates({ issuer: 'CN=Issuer', fingerprint: 'AB:CD' });

  await pressButton(/Company root/);

  expect(screen.getByText('CN=Issuer')).toBeOnTheScreen();
  expect(screen.getByText('AB CD')).toBeOnTheScreen();
});

it('sends the pasted text as base64 of its UTF-8 bytes', async () => {
  const server = await openCertificates();
  server.setResponse('POST /certificates', buildCertificate());

  await addCertificate('€');

  expect(server.getLastBody('POST /certificates')).toEqual({
    name: 'Root',
    content_base64: '4oKs',
  });
});

it('keeps the pasted text when the server cannot read it', async () => {
  const server = await openCertificates();
  server.setResponse(
    'POST /certificates',
    buildErrorResponse(422, 'invalid_input', 'Invalid input', {
      content_base64: 'This holds no certificate',
    }),
  );

  await addCertificate('not PEM');

  expect(screen.getByText('This holds no certificate')).toBeOnTheScreen();
  expect(screen.getByLabelText('PEM text')).toHaveDisplayValue('not PEM');
});

it('removes a deleted certificate from the list', async () => {
  const server = await openCertificates();
  server.setResponse('DELETE /certificates/:id');
  server.setResponse('GET /certificates', buildPage([]));

  await deleteCertificate();

  expect(screen.queryByText('Company root')).not.toBeOnTheScreen();
});

it('shows "Certificate in use" when deletion is refused', async () => {
  const server = await openCertificates();
  server.setResponse(
    'DELETE /certificates/:id',
    buildErrorResponse(409, 'certificate_in_use', 'Certificate in use'),
  );

  await deleteCertificate();

  expect(screen.getByText('Certificate in use')).toBeOnTheScreen();
});
