import { screen } from '@testing-library/react-native';
import { BreakableText } from '../../../src/components/text/BreakableText';
import { renderComponent } from '../../support/renderComponent';

jest.useFakeTimers();

const LONG_EMAIL = 'abdi.warsame@depot.example.com';

it('lets a long address wrap after its "@" and each dot but the last', async () => {
  await renderComponent(<BreakableText>{LONG_EMAIL}</BreakableText>);

  expect(
    screen.getByText('abdi.\u200Bwarsame@\u200Bdepot.\u200Bexample.com'),
  ).toBeOnTheScreen();
});

it('gives screen readers the unchanged address', async () => {
  await renderComponent(<BreakableText>{LONG_EMAIL}</BreakableText>);

  expect(screen.getByLabelText(LONG_EMAIL)).toBeOnTheScreen();
});

it.each(['ana@example.com', 'vpn.logistics.example.com'])(
  'leaves %s unchanged',
  async text => {
    await renderComponent(<BreakableText>{text}</BreakableText>);

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);
