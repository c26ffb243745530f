import { formatEnrollmentLink } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { runScanner } from '../steps';

jest.useFakeTimers();

async function openEnrollDevice() {
  const tablet = await renderApp({ session: 'admin' });
  await pressButton('Account');
  await pressButton(/Enroll this device/);
  return tablet;
}

it('adds the agent tabs once the admin scans a code and accepts', async () => {
  const { server } = await openEnrollDevice();
  const link = { serverUrl: server.url, code: server.state.addCode().code };

  await runScanner('codeScanned', formatEnrollmentLink(link));
  await pressButton('Continue');
  await pressButton('Accept');

  expect(screen.getByRole('tab', { name: 'This device' })).toBeSelected();
});

it('shows "Code invalid or expired" for an unknown code', async () => {
  await openEnrollDevice();

  await fillField('Enrollment code', 'ABCD2345');
  await pressButton('Continue');

  expect(screen.getByText('Code invalid or expired')).toBeOnTheScreen();
});
