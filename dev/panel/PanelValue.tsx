import type { ReactElement, ReactNode } from 'react';

interface PanelValueProps {
  label: string;
  value: ReactNode;
}

export function PanelValue({ label, value }: PanelValueProps): ReactElement {
  return (
    <div className="panel-row">
      {label}
      <output aria-label={label} aria-live="off">
        {value}
      </output>
    </div>
  );
}
