import type { ComponentProps, ReactElement } from 'react';

import { PhotoTile } from '../../photo/components/PhotoTile';
import { SquopeTile } from '../../squope/components/SquopeTile';

type PictureTileProps = ComponentProps<typeof PhotoTile>;

export function PictureTile(props: PictureTileProps): ReactElement {
  return props.attachment.kind === 'squope' ? <SquopeTile {...props} /> : <PhotoTile {...props} />;
}
