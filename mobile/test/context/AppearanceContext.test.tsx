import { screen } from '@testing-library/react-native';
import { Text, useColorScheme } from 'react-native';
import { Button } from '../../src/components/buttons/Button';
import { useAppearance } from '../../src/context/AppearanceContext';
import { usePalette } from '../../src/theme';
import { pressButton } from '../support/interactions';
import { renderComponent } from '../support/renderComponent';

jest.useFakeTimers();

function AppearanceProbe() {
  const { setPreference } = useAppearance();
  const palette = usePalette();
  return (
    <>
      <Text>{palette.scheme}</Text>
      <Button label="Use light" onPress={() => setPreference('light')} />
    </>
  );
}

beforeEach(() => jest.mocked(useColorScheme).mockReturnValue('dark'));

it("follows the system's scheme by default", async () => {
  await renderComponent(<AppearanceProbe />);

  expect(screen.getByText('dark')).toBeOnTheScreen();
});

it('keeps the chosen scheme after a restart', async () => {
  const { restartApp } = await renderComponent(<AppearanceProbe />);
  await pressButton('Use light');

  await restartApp();

  expect(screen.getByText('light')).toBeOnTheScreen();
});
