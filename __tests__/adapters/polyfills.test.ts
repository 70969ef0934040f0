// Node's own Intl.DateTimeFormat can pass the feature test, which that of Hermes fails.
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '../../src/adapters/polyfills';

import { describeWallClock } from '../support/wallClockCases';

jest.mock('react-native-get-random-values', () => ({}));

it('runs the cases below under the polyfill', () => {
  expect(Intl.DateTimeFormat).toHaveProperty('polyfilled', true);
});

describeWallClock();
