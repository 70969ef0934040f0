import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeTimePicker } from '../../src/adapters/NativeTimePicker';

function renderPicker(minutes: number, uses24HourClock = false) {
  const onChange = jest.fn();
  render(<NativeTimePicker {...{ minutes, onChange, uses24HourClock }} label="Lock time" />);
  return { picker: screen.getByLabelText('Lock time'), onChange };
}

it('shows the time on a wheel in UTC, whatever the device zone', () => {
  const { picker } = renderPicker(150);

  expect(picker.props).toMatchObject({
    date: Date.parse('2001-01-01T02:30Z'),
    displayIOS: 'spinner',
    mode: 'time',
    timeZoneName: 'UTC',
  });
});

it.each([
  ['2001-01-01T00:00Z', 0],
  ['2001-01-01T23:59:30Z', 1439],
  ['2001-01-02T00:05Z', 5],
])('reports %s as minute %d', (isoTime, expectedMinutes) => {
  const { picker, onChange } = renderPicker(1200);

  fireEvent(picker, 'change', { nativeEvent: { timestamp: Date.parse(isoTime) } });

  expect(onChange).toHaveBeenCalledWith(expectedMinutes);
});

it.each([
  [true, 'en_GB'],
  [false, 'en_US'],
])('maps uses24HourClock %s to the locale %s', (uses24HourClock, expectedLocale) => {
  expect(renderPicker(1200, uses24HourClock).picker.props.locale).toBe(expectedLocale);
});
