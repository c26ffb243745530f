import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { pressButton } from '../support/interactions';
import { renderComponent } from '../support/renderComponent';

jest.useFakeTimers();

// React logs every error that a boundary catches.
jest.spyOn(console, 'error').mockImplementation();

function createFailingScreen() {
  return jest.fn().mockImplementation(() => {
    throw new Error('Rendering failed');
  });
}

it('renders the screen again on "Try again"', async () => {
  const FailingScreen = createFailingScreen();
  await renderComponent(<FailingScreen />);
  FailingScreen.mockImplementation(() => <Text>Recovered</Text>);

  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

it('lets the user leave a screen that failed', async () => {
  const FailingScreen = createFailingScreen();
  await renderComponent(<FailingScreen />);

  await pressButton('Back');

  expect(screen.getByText('Previous screen')).toBeOnTheScreen();
});
