import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../fakes/standIn/http';
import { generateId } from '../../../support/builders';
import { buildCertificate, buildPage } from '../../../support/consoleBuilders';
import { pressButton, pressControl } from '../../../support/interactions';
import { openCertificates } from './openPolicies';

jest.useFakeTimers();

async function deleteCertificate() {
  await pressButton(/Company root/);
  await pressButton('Delete certificate');
  await pressButton('Delete');
}

it.each([
  ['not_yet_valid', 'Not valid yet'],
  ['valid', 'Valid'],
  ['expiring', 'Expires soon'],
  ['expired', 'Expired'],
] as const)(
  'labels the validity %s as "%s"',
  async (validity, expectedLabel) => {
    await openCertificates([buildCertificate({ validity })]);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  },
);

it("shows an opened certificate's issuer and fingerprint", async () => {
  await openCertificates([
    buildCertificate({ issuer: 'CN=Issuer', fingerprint: 'AB:CD' }),
  ]);

  await pressButton(/Company root/);

  expect(screen.getByText('CN=Issuer')).toBeOnTheScreen();
  expect(screen.getByText('AB CD')).toBeOnTheScreen();
});

it('removes a deleted certificate from the list', async () => {
  const { server } = await openCertificates([buildCertificate()]);
  server.setResponse('DELETE /certificates/:id');
  server.setResponse('GET /certificates', buildPage([]));

  await deleteCertificate();

  expect(screen.queryByText('Company root')).not.toBeOnTheScreen();
});

it('shows "Certificate in use" when deletion is refused', async () => {
  const { server } = await openCertificates([buildCertificate()]);
  server.setResponse(
    'DELETE /certificates/:id',
    buildErrorResponse(409, 'certificate_in_use', 'Certificate in use'),
  );

  await deleteCertificate();

  expect(screen.getByText('Certificate in use')).toBeOnTheScreen();
});

describe('replacement', () => {
  const EXPIRING_ROOT = buildCertificate({
    validity: 'expiring',
    policies: [{ id: generateId(), name: 'Warehouse' }],
  });
  const NEW_ROOT = buildCertificate({ name: 'New root' });

  async function startReplacement() {
    const { server } = await openCertificates([
      EXPIRING_ROOT,
      NEW_ROOT,
      buildCertificate({ name: 'Expired root', validity: 'expired' }),
      buildCertificate({ name: 'Future root', validity: 'not_yet_valid' }),
      buildCertificate({ name: 'Issuing CA', is_intermediate_ca: true }),
      buildCertificate({ name: 'Identity', type: 'pkcs12' }),
    ]);
    await pressButton(/Company root/);
    await pressButton('Replace in all policies');
    return server;
  }

  it('offers only valid certificates of the same kind', async () => {
    await startReplacement();

    expect(screen.getByRole('radio')).toHaveTextContent(/New root/);
  });

  it('changes every policy with one request', async () => {
    const server = await startReplacement();
    const route = `POST /certificates/${EXPIRING_ROOT.id}/replace`;
    server.setResponse(route, { policy_count: 3 });

    await pressControl('radio', /New root/);
    await pressButton('Replace');

    expect(server.getLastBody(route)).toMatchObject({
      replacement_id: NEW_ROOT.id,
    });
    expect(screen.getByText('Replaced in 3 policies')).toBeOnTheScreen();
  });
});
