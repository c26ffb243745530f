import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from '../../../src/components/buttons/Button';
import { DOUBLE_TAP_WINDOW_MS } from '../../../src/components/buttons/doubleTapGuard';
import { actAndFlush } from '../../support/actAndFlush';
import { pressButton } from '../../support/interactions';
import { renderComponent } from '../../support/renderComponent';

jest.useFakeTimers();

afterEach(() =>
  actAndFlush(() => jest.advanceTimersByTime(DOUBLE_TAP_WINDOW_MS)),
);

/** `secondKey` decides whether the second button replaces the first or relabels it. */
function TwoSteps({ secondKey = 'second', onConfirm = jest.fn() }) {
  const [isSecondStep, setIsSecondStep] = useState(false);
  return isSecondStep ? (
    <Button key={secondKey} label="Confirm" onPress={onConfirm} />
  ) : (
    <Button key="first" label="Next" onPress={() => setIsSecondStep(true)} />
  );
}

/** A press by a finger, which a screen reader's activation is not. */
async function tapButton(name: string) {
  fireEvent(screen.getByRole('button', { name }), 'pressIn');
  await pressButton(name);
}

it.each([
  ['has just appeared', 'second'],
  ['has just been relabelled', 'first'],
])(
  'ignores the second tap of a double tap when it %s',
  async (_change, secondKey) => {
    const onConfirm = jest.fn();
    await renderComponent(
      <TwoSteps secondKey={secondKey} onConfirm={onConfirm} />,
    );
    await tapButton('Next');
    await actAndFlush(() => jest.advanceTimersByTime(300));

    await tapButton('Confirm');

    expect(onConfirm).not.toHaveBeenCalled();
  },
);

it('takes a tap once the double tap window has passed', async () => {
  const onConfirm = jest.fn();
  await renderComponent(<TwoSteps onConfirm={onConfirm} />);
  await tapButton('Next');
  await actAndFlush(() => jest.advanceTimersByTime(DOUBLE_TAP_WINDOW_MS));

  await tapButton('Confirm');

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

it('takes two quick taps when it was already there', async () => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Add one" onPress={onPress} />);

  await tapButton('Add one');
  await tapButton('Add one');

  expect(onPress).toHaveBeenCalledTimes(2);
});
