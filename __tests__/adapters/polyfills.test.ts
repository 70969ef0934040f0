import '../../src/adapters/polyfills';

import { describeWallClock } from '../support/wallClockCases';

jest.mock('react-native-get-random-values', () => ({}));

it('replaces Intl.DateTimeFormat', () => {
  expect(Intl.DateTimeFormat).toHaveProperty('polyfilled', true);
});

describeWallClock();
