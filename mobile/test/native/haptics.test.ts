import { trigger } from 'react-native-haptic-feedback';
import { haptics } from '../../src/native/haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('triggers %s feedback as %s', (feedback, expectedType) => {
  haptics.triggerFeedback(feedback);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
