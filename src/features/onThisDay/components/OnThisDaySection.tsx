import type React from 'react';

interface OnThisDaySectionProps {
  dayKey: string;
}

export function OnThisDaySection(props: OnThisDaySectionProps): React.ReactNode {
  void props;
  return null;
}
