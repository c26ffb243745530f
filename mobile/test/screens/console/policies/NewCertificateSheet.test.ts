import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../fakes/standIn/http';
import { generateId } from '../../../support/builders';
import { buildCertificate } from '../../../support/consoleBuilders';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../support/interactions';
import { buildUpload } from './buildUpload';
import { openCertificates } from './openPolicies';

jest.useFakeTimers();

const ROUTE = 'POST /certificates';

async function openSheet() {
  const context = await openCertificates([]);
  context.server.setResponse(ROUTE, buildUpload([buildCertificate()]));
  await pressButton('New certificate');
  return context;
}

async function chooseFile(name: string, content = 'abc') {
  const { server, services } = await openSheet();
  services.filePicker.file = { name, content };
  await pressButton('Choose file');
  return server;
}

async function pasteText(text: string) {
  const { server } = await openSheet();
  await pressControl('tab', 'Paste text');
  await fillField('PEM text', text);
  return server;
}

function buildRefusal(fieldErrors: Record<string, string>) {
  return buildErrorResponse(422, 'invalid_input', 'Invalid input', fieldErrors);
}

it('sends the chosen file, and leaves its name to the server', async () => {
  const server = await chooseFile('root.cer');

  await pressButton('Add certificate');

  expect(server.getLastBody(ROUTE)).toEqual({
    content_base64: 'YWJj',
    request_id: expect.any(String),
  });
});

it('requires a file', async () => {
  await openSheet();

  await pressButton('Add certificate');

  expect(screen.getByText('Choose a file')).toBeOnTheScreen();
});

it('names a file that is too large', async () => {
  await chooseFile('photo.jpg', 'a'.repeat(150_001));

  expect(screen.getByText(/photo.jpg is too large/)).toBeOnTheScreen();
});

it('sends the password of a PKCS#12 file', async () => {
  const server = await chooseFile('Tablets.PFX');
  const password = generateId();

  await fillField('File password', password);
  await pressButton('Add certificate');

  expect(server.getLastBody(ROUTE)).toMatchObject({ password });
});

it('asks for a password when the server finds PKCS#12 under another extension', async () => {
  const server = await chooseFile('identity.bin');
  server.setResponse(ROUTE, buildRefusal({ password: 'Enter its password' }));

  await pressButton('Add certificate');

  expect(screen.getByText('Enter its password')).toBeOnTheScreen();
});

it('counts the certificates of a chain', async () => {
  const server = await chooseFile('chain.p7b');
  server.setResponse(
    ROUTE,
    buildUpload([buildCertificate(), buildCertificate()]),
  );

  await pressButton('Add certificate');

  expect(screen.getByText('2 certificates added')).toBeOnTheScreen();
});

it('names a certificate that had been added before', async () => {
  const server = await chooseFile('root.cer');
  server.setResponse(ROUTE, buildUpload([buildCertificate()], false));

  await pressButton('Add certificate');

  expect(screen.getByText('Already added as Company root')).toBeOnTheScreen();
});

it('sends pasted text as base64 of its UTF-8 bytes', async () => {
  const server = await pasteText('€');

  await pressButton('Add certificate');

  expect(server.getLastBody(ROUTE)).toMatchObject({ content_base64: '4oKs' });
});

it('keeps pasted text that the server cannot read', async () => {
  const server = await pasteText('not PEM');
  server.setResponse(
    ROUTE,
    buildRefusal({ content_base64: 'This holds no certificate' }),
  );

  await pressButton('Add certificate');

  expect(screen.getByText('This holds no certificate')).toBeOnTheScreen();
  expect(screen.getByLabelText('PEM text')).toHaveDisplayValue('not PEM');
});
