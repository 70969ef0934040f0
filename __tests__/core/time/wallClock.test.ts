import { getRemainingMinutes } from '../../../src/core/time/wallClock';
import { describeWallClock } from '../../support/wallClockCases';

describeWallClock();

it('rounds the remaining time up', () => {
  const lockAt = Date.parse('2027-01-10T20:00:00Z');

  expect(getRemainingMinutes(lockAt, Date.parse('2027-01-10T19:59:30Z'))).toBe(1);
});
