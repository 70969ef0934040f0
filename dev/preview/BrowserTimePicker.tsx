import type { CSSProperties, ReactElement } from 'react';

import type { TimePickerProps } from '../../src/components/nativeViews/TimePicker';
import { fontFamilies, radii, useAppTheme } from '../../src/theme';
import { ROW_HEIGHT, WheelColumn } from './WheelColumn';

const listPaddedNumbers = (length: number) =>
  Array.from({ length }, (_, index) => String(index).padStart(2, '0'));

const HOURS_OF_DAY = listPaddedNumbers(24);
const HOURS_OF_PERIOD = Array.from({ length: 12 }, (_, index) => String(index || 12));
const MINUTES = listPaddedNumbers(60);
const PERIODS = ['am', 'pm'];

/** Stands in for the system's time wheel. */
export function BrowserTimePicker({
  minutes,
  onChange,
  uses24HourClock,
  label,
}: TimePickerProps): ReactElement {
  const { colors } = useAppTheme();
  const hours = uses24HourClock ? HOURS_OF_DAY : HOURS_OF_PERIOD;
  const hour = Math.floor(minutes / 60);

  function renderColumn(
    name: string,
    options: string[],
    selectedIndex: number,
    stepMinutes: number,
  ) {
    return (
      <WheelColumn
        label={name}
        options={options}
        selectedIndex={selectedIndex}
        onSelect={(index) => onChange(minutes + (index - selectedIndex) * stepMinutes)}
      />
    );
  }

  return (
    <div role="group" aria-label={label} style={{ ...pickerStyle, color: colors.onSurface }}>
      <div style={{ ...selectionStyle, background: colors.surfaceVariant }} />
      {renderColumn('Hour', hours, hour % hours.length, 60)}
      {renderColumn('Minute', MINUTES, minutes % 60, 1)}
      {!uses24HourClock && renderColumn('Period', PERIODS, Math.floor(hour / 12), 12 * 60)}
    </div>
  );
}

const pickerStyle: CSSProperties = {
  position: 'relative',
  display: 'flex',
  justifyContent: 'center',
  alignSelf: 'center',
  width: 250,
  font: `22px ${fontFamilies.sans}`,
  fontVariantNumeric: 'tabular-nums',
  userSelect: 'none',
};

const selectionStyle: CSSProperties = {
  position: 'absolute',
  inset: `calc(50% - ${ROW_HEIGHT / 2}px) 0`,
  borderRadius: radii.control,
};
