import { useMemo, useState } from 'react';

import {
  type CardContent,
  createCardPicture,
  findPictureSource,
  getFallbackVisual,
} from '../../../core/cards/cardContent';
import { getCardRuns } from '../../../core/cards/cardText';
import { useMediaUri } from '../../../hooks/useMediaUri';
import type { Entry } from '../../../models/Entry';

export interface CardOptionsState {
  includesDate: boolean;
  includesPhoto: boolean;
  /** 'missing' when the entry has a picture whose file is not on this device. */
  photoAvailability: 'none' | 'loading' | 'available' | 'missing';
  setIncludesDate: (includesDate: boolean) => void;
  setIncludesPhoto: (includesPhoto: boolean) => void;
}

export function useCardContent(entry: Entry): { content: CardContent; options: CardOptionsState } {
  const [includesDate, setIncludesDate] = useState(true);
  const [includesPhoto, setIncludesPhoto] = useState(true);
  const pictureSource = useMemo(() => findPictureSource(entry), [entry]);
  const { data: uri, isPending } = useMediaUri(pictureSource?.localPath ?? null);
  const runs = useMemo(() => getCardRuns(entry.bodyRich), [entry.bodyRich]);

  const content = useMemo(
    () => ({
      runs,
      dayKey: includesDate ? entry.dayKey : null,
      visual:
        includesPhoto && pictureSource && uri
          ? createCardPicture(pictureSource.attachment, uri)
          : getFallbackVisual(entry),
    }),
    [entry, runs, includesDate, includesPhoto, pictureSource, uri],
  );

  function getPhotoAvailability(): CardOptionsState['photoAvailability'] {
    if (pictureSource === null) return 'none';
    if (isPending) return 'loading';
    return uri ? 'available' : 'missing';
  }

  return {
    content,
    options: {
      includesDate,
      includesPhoto,
      photoAvailability: getPhotoAvailability(),
      setIncludesDate,
      setIncludesPhoto,
    },
  };
}
