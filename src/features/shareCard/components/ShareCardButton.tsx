import type React from 'react';
import type { Entry } from '../../../models/Entry';

interface ShareCardButtonProps {
  entry: Entry;
  variant: 'primary' | 'icon';
}

export function ShareCardButton(props: ShareCardButtonProps): React.ReactNode {
  void props;
  return null;
}
