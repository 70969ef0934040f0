import { useMutation } from '@tanstack/react-query';
import { type RefObject, useCallback, useRef, useState } from 'react';

import type { CaptureViewHandle } from '../../../components/nativeViews/CaptureView';
import type { CardContent } from '../../../core/cards/cardContent';
import { CARD_PIXEL_SIZE } from '../../../core/cards/cardGeometry';
import { createCardSharer, type ShareTarget } from '../../../core/cards/createCardSharer';
import { useDeviceSetting } from '../../../hooks/useDeviceSetting';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import type { Entry } from '../../../models/Entry';
import type { CardStyle } from '../../../models/Settings';
import { type CardStatus, INITIAL_CARD_STATUS } from '../components/cards/cardStatus';
import { type CardOptionsState, useCardContent } from './useCardContent';

interface ShareCardState {
  content: CardContent;
  options: CardOptionsState;
  selectedStyle: CardStyle;
  selectedStatus: CardStatus;
  /** Belongs on the selected card. */
  captureRef: RefObject<CaptureViewHandle | null>;
  busyTarget: ShareTarget | null;
  selectStyle: (cardStyle: CardStyle) => void;
  updateStatus: (cardStyle: CardStyle, changes: Partial<CardStatus>) => void;
  shareCard: (target: ShareTarget) => void;
}

export function useShareCard(entry: Entry): ShareCardState {
  const { appLock, dependencies, settings } = useServices();
  const { showError } = useToast();
  const { content, options } = useCardContent(entry);
  const selectedStyle = useDeviceSetting('lastCardStyle');
  const captureRef = useRef<CaptureViewHandle>(null);
  const [statuses, setStatuses] = useState<Partial<Record<CardStyle, Partial<CardStatus>>>>({});

  const updateStatus = useCallback((cardStyle: CardStyle, changes: Partial<CardStatus>) => {
    setStatuses((current) => ({ ...current, [cardStyle]: { ...current[cardStyle], ...changes } }));
  }, []);

  async function captureSelectedCard(): Promise<string> {
    if (captureRef.current === null) throw new Error(`The ${selectedStyle} card is not mounted`);
    return captureRef.current.capturePng(CARD_PIXEL_SIZE);
  }

  const shareMutation = useMutation({
    mutationFn: (target: ShareTarget) =>
      createCardSharer({ ...dependencies, appLock }).shareCard(captureSelectedCard, target),
    onError: showError,
  });

  return {
    content,
    options,
    selectedStyle,
    selectedStatus: { ...INITIAL_CARD_STATUS, ...statuses[selectedStyle] },
    captureRef,
    busyTarget: shareMutation.isPending ? shareMutation.variables : null,
    selectStyle(cardStyle) {
      if (cardStyle === selectedStyle) return;
      dependencies.haptics.playHaptic('selection');
      settings.updateSettings({ lastCardStyle: cardStyle });
    },
    updateStatus,
    shareCard(target) {
      if (!shareMutation.isPending) shareMutation.mutate(target);
    },
  };
}
