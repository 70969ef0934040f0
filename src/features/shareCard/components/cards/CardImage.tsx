import { type ReactElement, useCallback, useContext, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import type { CardPicture } from '../../../../core/cards/cardContent';
import { type CardBox, getPictureSize } from '../../../../core/cards/cardGeometry';
import { ReportCardStatusContext } from './cardStatus';

interface CardImageProps {
  picture: CardPicture;
  box: CardBox;
  /** As a fraction of the shorter side. */
  cornerRatio: number;
}

export function CardImage({ picture, box, cornerRatio }: CardImageProps): ReactElement {
  const { t } = useTranslation();
  const reportStatus = useContext(ReportCardStatusContext);
  const reportReady = useCallback(() => reportStatus({ pictureStatus: 'ready' }), [reportStatus]);
  const reportFailed = useCallback(() => reportStatus({ pictureStatus: 'failed' }), [reportStatus]);

  useLayoutEffect(() => {
    reportStatus({ pictureStatus: 'loading' });
    return reportReady;
  }, [picture.uri, reportStatus, reportReady]);

  const size = getPictureSize(picture, box);
  return (
    <Image
      accessible
      role="img"
      aria-label={t(`cards.picture.${picture.kind}`)}
      source={{ uri: picture.uri }}
      onLoad={reportReady}
      onError={reportFailed}
      style={[size, { borderRadius: Math.min(size.width, size.height) * cornerRatio }]}
    />
  );
}
