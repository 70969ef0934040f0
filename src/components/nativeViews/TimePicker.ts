export interface TimePickerProps {
  /** Minutes after midnight, 0..1439. */
  minutes: number;
  onChange: (minutes: number) => void;
  uses24HourClock: boolean;
  /** The accessibility label. */
  label: string;
}
