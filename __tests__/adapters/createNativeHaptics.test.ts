import { trigger } from 'react-native-haptic-feedback';

import { createNativeHaptics } from '../../src/adapters/createNativeHaptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['selection', 'selection'],
  ['impact', 'impactMedium'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
] as const)('plays %s as %s', (kind, expectedType) => {
  createNativeHaptics().playHaptic(kind);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
