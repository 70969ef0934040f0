import type { ReactElement } from 'react';

interface PanelToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function PanelToggle({ label, value, onChange }: PanelToggleProps): ReactElement {
  return (
    <label className="panel-row">
      {label}
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}
