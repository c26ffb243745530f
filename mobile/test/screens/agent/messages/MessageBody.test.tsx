import { screen } from '@testing-library/react-native';
import { MessageBody } from '../../../../src/screens/agent/messages/MessageBody';
import { pressControl } from '../../../support/interactions';
import { renderComponent } from '../../../support/renderComponent';

jest.useFakeTimers();

it.each([
  ['See https://example.com/rota?week=2.', 'https://example.com/rota?week=2'],
  ['Book it (www.example.com/vans) today', 'https://www.example.com/vans'],
  ['Write to it@example.com, please', 'mailto:it@example.com'],
])('opens the link in "%s"', async (text, expectedUrl) => {
  const { services } = await renderComponent(<MessageBody text={text} />);

  await pressControl('link', /example/);

  expect(services.urlOpener.openedUrls).toEqual([expectedUrl]);
});

it('shows the text unchanged', async () => {
  const text = 'Rota:\n\nexample.com/rota 🚚 <b>Zoë</b>';

  await renderComponent(<MessageBody text={text} />);

  expect(
    screen.getByText(text, { normalizer: value => value }),
  ).toBeOnTheScreen();
});

it('does not link to a file on the tablet', async () => {
  await renderComponent(<MessageBody text="Open file:///sdcard/rota" />);

  expect(screen.queryByRole('link')).not.toBeOnTheScreen();
});

it('says when no app can open the link', async () => {
  const { services } = await renderComponent(
    <MessageBody text="it@example.com" />,
  );
  services.urlOpener.hasHandlerApp = false;

  await pressControl('link', 'it@example.com');

  expect(screen.getByText(/No app on this tablet/)).toBeOnTheScreen();
});
