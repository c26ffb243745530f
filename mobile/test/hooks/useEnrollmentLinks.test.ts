import { formatEnrollmentLink } from '@tabard/contract';
import { useEnrollmentLinks } from '../../src/hooks/useEnrollmentLinks';
import { actAndFlush } from '../support/actAndFlush';
import { createTablet } from '../support/createTablet';
import { renderSessionHook } from '../support/renderSessionHook';

jest.useFakeTimers();

const OWN_LINK = { serverUrl: 'https://tabard.example.com', code: 'K7M2Q9XA' };
const FOREIGN_LINK = { ...OWN_LINK, serverUrl: 'https://other.example' };
const HTTP_LINK = { ...OWN_LINK, serverUrl: 'http://tabard.example.com' };

async function renderListener(tablet) {
  const onLink = jest.fn();
  const app = await renderSessionHook(function useListener() {
    useEnrollmentLinks(onLink);
  }, tablet);
  const openUrl = url =>
    actAndFlush(() => app.services.linkListener.openUrl(url));
  return { ...app, onLink, openUrl };
}

it('delivers the link that launched the app', async () => {
  const tablet = await createTablet({ session: 'signed_out' });
  tablet.services.linkListener.launchUrl = formatEnrollmentLink(OWN_LINK);

  const { onLink } = await renderListener(tablet);

  expect(onLink.mock.calls).toEqual([[OWN_LINK]]);
});

it.each([
  ['signed_out', FOREIGN_LINK],
  ['admin', OWN_LINK],
])('with session %s, delivers %j', async (session, link) => {
  const { onLink, openUrl } = await renderListener({ session });

  await openUrl(formatEnrollmentLink(link));

  expect(onLink.mock.calls).toEqual([[link]]);
});

it.each([
  ['signed_out', 'tabard://settings', 'not a Tabard enrollment code'],
  ['signed_out', formatEnrollmentLink(HTTP_LINK), 'no secure server address'],
  ['employee', formatEnrollmentLink(FOREIGN_LINK), 'already enrolled'],
  ['admin', formatEnrollmentLink(FOREIGN_LINK), 'for another server'],
])('with session %s, refuses %s', async (session, url, expectedText) => {
  const { onLink, openUrl, getToast } = await renderListener({ session });

  await openUrl(url);

  expect(onLink).not.toHaveBeenCalled();
  expect(getToast().message).toContain(expectedText);
});

it('refuses another server on an enrolled tablet that is signed out', async () => {
  const tablet = await createTablet();
  tablet.server.state.revokeSessions();
  const { openUrl, getToast } = await renderListener(tablet);

  await openUrl(formatEnrollmentLink(FOREIGN_LINK));

  expect(getToast().message).toContain('for another server');
});
