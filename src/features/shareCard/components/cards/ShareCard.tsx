import { type ComponentType, memo, type Ref, useCallback } from 'react';

import type { CaptureViewHandle } from '../../../../components/nativeViews/CaptureView';
import type { CardContent } from '../../../../core/cards/cardContent';
import { CARD_SIZE } from '../../../../core/cards/cardGeometry';
import { useNativeViews } from '../../../../hooks/useNativeViews';
import type { CardStyle } from '../../../../models/Settings';
import { BoldCard } from './BoldCard';
import { type CardStatus, ReportCardStatusContext } from './cardStatus';
import { NightCard } from './NightCard';
import { PaperCard } from './PaperCard';
import { PolaroidCard } from './PolaroidCard';

const CARD_COMPONENTS: Record<CardStyle, ComponentType<{ content: CardContent }>> = {
  paper: PaperCard,
  night: NightCard,
  bold: BoldCard,
  polaroid: PolaroidCard,
};

interface ShareCardProps {
  cardStyle: CardStyle;
  content: CardContent;
  captureRef?: Ref<CaptureViewHandle>;
  onStatusChange: (cardStyle: CardStyle, changes: Partial<CardStatus>) => void;
}

/** A card at full size. The carousel scales this view down, and the export captures it. */
export const ShareCard = memo(function ShareCard({
  cardStyle,
  content,
  captureRef,
  onStatusChange,
}: ShareCardProps) {
  const { CaptureView } = useNativeViews();
  const StyledCard = CARD_COMPONENTS[cardStyle];
  const reportStatus = useCallback(
    (changes: Partial<CardStatus>) => onStatusChange(cardStyle, changes),
    [cardStyle, onStatusChange],
  );

  return (
    <ReportCardStatusContext value={reportStatus}>
      <CaptureView ref={captureRef} style={CARD_SIZE}>
        <StyledCard content={content} />
      </CaptureView>
    </ReportCardStatusContext>
  );
});
