import { formatHoursAndMinutes } from '../../../src/core/time/formatters';
import { getRemainingMinutes } from '../../../src/core/time/wallClock';
import { describeWallClock } from '../../support/wallClockCases';

describeWallClock();

it('shows 00:01 remaining at 19:59:30', () => {
  const lockAt = Date.parse('2027-01-10T20:00:00Z');

  const remainingMinutes = getRemainingMinutes(lockAt, Date.parse('2027-01-10T19:59:30Z'));

  expect(formatHoursAndMinutes(remainingMinutes)).toBe('00:01');
});
