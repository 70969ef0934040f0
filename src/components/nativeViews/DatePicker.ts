import type { DayKey } from '../../models/Time';

export interface DatePickerProps {
  dayKey: DayKey;
  onChange: (dayKey: DayKey) => void;
  /** The accessibility label. */
  label: string;
}
