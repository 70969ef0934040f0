import { createTranslator } from '../../../src/core/i18n/createTranslator';
import { listWeekDayKeys } from '../../../src/core/time/dayKey';
import { createFormatters } from '../../../src/core/time/formatters';

function createTestFormatters(regionalFormat) {
  return createFormatters(
    { uses24HourClock: false, isDayBeforeMonth: true, firstWeekday: 1, ...regionalFormat },
    createTranslator().t,
  );
}

it.each([
  [0, false, '12:00 am'],
  [725, false, '12:05 pm'],
  [1200, false, '8:00 pm'],
  [485, true, '08:05'],
])('formats minute %d with uses24HourClock %s', (minuteOfDay, uses24HourClock, expected) => {
  expect(createTestFormatters({ uses24HourClock }).formatMinuteOfDay(minuteOfDay)).toBe(expected);
});

it.each([
  [true, 'Sunday 10 January'],
  [false, 'Sunday, January 10'],
])('formats a date with isDayBeforeMonth %s', (isDayBeforeMonth, expected) => {
  const { formatDate } = createTestFormatters({ isDayBeforeMonth });

  expect(formatDate('2027-01-10', 'weekdayDayMonth')).toBe(expected);
});

it.each([
  [0, '2027-01-10'],
  [1, '2027-01-04'],
  [6, '2027-01-09'],
])('starts the week on firstWeekday %d', (firstWeekday, expected) => {
  expect(listWeekDayKeys('2027-01-10', firstWeekday)[0]).toBe(expected);
});
