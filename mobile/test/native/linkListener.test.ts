import { Linking } from 'react-native';
import { linkListener } from '../../src/native/linkListener';
import { flushPromises } from '../support/flushPromises';

const LINK =
  'tabard://enroll?server=https%3A%2F%2Fmdm.example.com&code=K7M2Q9XA';
const listener = jest.fn();

afterEach(() => jest.clearAllMocks());

it('delivers the link that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(LINK);

  linkListener.subscribe(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[LINK]]);
});

it('delivers nothing after an ordinary launch', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(null);

  linkListener.subscribe(listener);
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

it('delivers a link that is opened while the app runs', () => {
  linkListener.subscribe(listener);
  const [, emitUrlEvent] = Linking.addEventListener.mock.lastCall;

  emitUrlEvent({ url: LINK });

  expect(listener.mock.calls).toEqual([[LINK]]);
});

it('does not deliver the launch link after unsubscribing', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(LINK);
  const unsubscribe = linkListener.subscribe(listener);

  unsubscribe();
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});
