import type React from 'react';
import type { Attachment } from '../../../models/Attachment';

interface SquopeTileProps {
  attachment: Attachment;
  variant: 'row' | 'composer' | 'detail';
}

export function SquopeTile(props: SquopeTileProps): React.ReactNode {
  void props;
  return null;
}
