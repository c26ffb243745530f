import { screen } from '@testing-library/react-native';
import { RelativeTime } from '../../../src/components/text/RelativeTime';
import { actAndFlush } from '../../support/actAndFlush';
import { renderComponent } from '../../support/renderComponent';

jest.useFakeTimers();

it('updates as time passes', async () => {
  await renderComponent(<RelativeTime timestamp={Date.now()} />);

  await actAndFlush(() => jest.advanceTimersByTime(120_000));

  expect(screen.getByText('2 min ago')).toBeOnTheScreen();
});
