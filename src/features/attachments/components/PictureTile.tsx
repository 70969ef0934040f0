import type { ReactElement } from 'react';

import type { PictureTileProps } from '../../../components/pictureTile';
import { PhotoTile } from '../../photo/components/PhotoTile';
import { SquopeTile } from '../../squope/components/SquopeTile';

export function PictureTile(props: PictureTileProps): ReactElement {
  return props.attachment.kind === 'squope' ? <SquopeTile {...props} /> : <PhotoTile {...props} />;
}
