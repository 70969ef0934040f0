import type React from 'react';
import type { Attachment } from '../../../models/Attachment';

interface PhotoTileProps {
  attachment: Attachment;
  variant: 'row' | 'composer' | 'detail';
}

export function PhotoTile(props: PhotoTileProps): React.ReactNode {
  void props;
  return null;
}
