import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { Screen } from '../../../components/Screen';
import type { Entry } from '../../../models/Entry';
import { useShareCard } from '../hooks/useShareCard';
import { CardCarousel } from './CardCarousel';
import { CardOptions } from './CardOptions';
import { ShareCard } from './cards/ShareCard';
import { CardStylePicker } from './CardStylePicker';
import { ShareActions } from './ShareActions';
import { ShareCardSkeleton } from './ShareCardSkeleton';

interface ShareCardEditorProps {
  entry: Entry;
  header: ReactNode;
}

export function ShareCardEditor({ entry, header }: ShareCardEditorProps): ReactElement {
  const { t } = useTranslation();
  const card = useShareCard(entry);
  const { isTruncated, pictureStatus } = card.selectedStatus;
  const isSharing = card.busyTarget !== null;
  const selectionProps = {
    selectedStyle: card.selectedStyle,
    onSelect: card.selectStyle,
    disabled: isSharing,
  };

  if (card.options.photoAvailability === 'loading') {
    return (
      <Screen header={header}>
        <ShareCardSkeleton />
      </Screen>
    );
  }

  const footer = (
    <ShareActions
      busyTarget={card.busyTarget}
      disabled={pictureStatus !== 'ready'}
      onShare={card.shareCard}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <CardCarousel
        {...selectionProps}
        notice={
          isTruncated && <Badge tone="neutral" icon="content-cut" label={t('cards.truncated')} />
        }
        renderCard={(cardStyle) => (
          <ShareCard
            cardStyle={cardStyle}
            content={card.content}
            captureRef={cardStyle === card.selectedStyle ? card.captureRef : undefined}
            onStatusChange={card.updateStatus}
          />
        )}
      />
      <CardStylePicker {...selectionProps} />
      <CardOptions
        options={card.options}
        hasPhotoFailed={pictureStatus === 'failed'}
        disabled={isSharing}
      />
    </Screen>
  );
}
