import type { Certificate } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { buildCertificate, buildPage } from '../../../support/consoleBuilders';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../support/interactions';
import { refetchLiveQueries } from '../../../support/refetchLiveQueries';
import { buildUpload } from '../policies/buildUpload';
import { startNewPolicy } from './startNewPolicy';

jest.useFakeTimers();

const ROOT = buildCertificate();

function buildIdentity(keyType: Certificate['key_type']) {
  return buildCertificate({
    name: 'Tablets',
    type: 'pkcs12',
    key_type: keyType,
  });
}

async function enableSection(label: string, certificates: Certificate[] = []) {
  const context = await startNewPolicy();
  context.server.setResponse('GET /certificates', buildPage(certificates));
  await pressControl('switch', label);
  return context;
}

describe('Wi-Fi', () => {
  async function addCaFromFile(fileCertificates: Certificate[]) {
    const { server, services } = await enableSection('Wi-Fi');
    await pressControl('radio', 'PEAP');
    await pressButton('Choose a CA certificate');
    await pressButton('Add a certificate');
    services.filePicker.file = { name: 'ca.pem', content: 'abc' };
    server.setResponse('POST /certificates', buildUpload(fileCertificates));
    server.setResponse('GET /certificates', buildPage(fileCertificates));
    await pressButton('Choose file');
    await pressButton('Add certificate');
  }

  it('shows no enterprise field for a network with a password', async () => {
    await enableSection('Wi-Fi');

    expect(screen.queryByText(/RADIUS/)).not.toBeOnTheScreen();
  });

  it('sends a hidden PEAP network', async () => {
    const { server } = await enableSection('Wi-Fi', [ROOT]);

    await fillField('Network name (SSID)', 'Depot');
    await pressControl('radio', 'PEAP');
    await pressButton('Choose a CA certificate');
    await pressControl('radio', /Company root/);
    await fillField('RADIUS server names', 'radius.example.com');
    await pressControl('switch', 'Hidden network');
    await pressButton('Create policy');

    expect(server.getLastBody('POST /policies')).toMatchObject({
      wifi: {
        is_hidden: true,
        eap: {
          method: 'peap',
          ca_cert_id: ROOT.id,
          server_names: ['radius.example.com'],
        },
      },
    });
  });

  it('selects a CA that is added from the picker', async () => {
    await addCaFromFile([ROOT]);

    expect(
      screen.getByRole('button', { name: 'Company root' }),
    ).toBeOnTheScreen();
  });

  it('says so when the added file holds no CA', async () => {
    await addCaFromFile([buildCertificate({ type: 'leaf_certificate' })]);

    expect(screen.getByText(/is not a CA certificate/)).toBeOnTheScreen();
  });
});

it('sends Microsoft 365 as Exchange on its server', async () => {
  const { server } = await enableSection('Mail');

  await pressControl('radio', 'Microsoft 365');
  await pressButton('Create policy');

  expect(server.getLastBody('POST /policies')).toMatchObject({
    mail: { type: 'exchange', server: 'outlook.office365.com' },
  });
});

describe('VPN', () => {
  it('says that Android cannot use IPSec', async () => {
    await enableSection('VPN');

    await pressControl('radio', 'IPSec');

    expect(screen.getByText(/Android cannot use IPSec/)).toBeOnTheScreen();
  });

  it('says that Android cannot use an ECDSA identity', async () => {
    await enableSection('VPN', [buildIdentity('ECDSA256')]);

    await pressControl('radio', 'Certificate');
    await pressButton('Choose an identity certificate');
    await pressControl('radio', /Tablets/);

    expect(screen.getByText(/with an RSA key/)).toBeOnTheScreen();
  });

  it('offers no identity whose key the server has not read', async () => {
    await enableSection('VPN', [ROOT, buildIdentity(null)]);

    await pressControl('radio', 'Certificate');
    await pressButton('Choose an identity certificate');

    expect(screen.getByText('None to choose yet')).toBeOnTheScreen();
  });
});

describe('Certificates', () => {
  async function selectCertificate(certificate: Certificate) {
    const { server } = await enableSection('Certificates', [certificate]);
    await pressButton('Choose certificates');
    await pressControl('checkbox', /Company root/);
    await pressButton('Done');
    return server;
  }

  it('sends the selection', async () => {
    const server = await selectCertificate(ROOT);

    await pressButton('Create policy');

    expect(server.getLastBody('POST /policies')).toMatchObject({
      cert_ids: [ROOT.id],
    });
  });

  it('says that Android cannot install a leaf certificate', async () => {
    await selectCertificate(buildCertificate({ type: 'leaf_certificate' }));

    expect(screen.getByText(/Only iPads get it/)).toBeOnTheScreen();
  });

  it('drops and names one that another admin deletes', async () => {
    const server = await selectCertificate(ROOT);
    server.setResponse('GET /certificates', buildPage([]));

    await refetchLiveQueries();

    expect(screen.getByText(/'Company root' was deleted/)).toBeOnTheScreen();
    expect(screen.getByText('Choose certificates')).toBeOnTheScreen();
  });
});

it('sends a minimum OS version for one platform', async () => {
  const { server } = await enableSection('Minimum OS');

  await fillField('iPadOS version', '17.5');
  await pressButton('Create policy');

  expect(server.getLastBody('POST /policies')).toMatchObject({
    min_ios_version: '17.5',
    min_android_version: null,
  });
});
