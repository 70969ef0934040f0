import { createContext } from 'react';

/** What a card learns only by rendering. */
export interface CardStatus {
  isTruncated: boolean;
  /** 'ready' also when the card has no picture. */
  pictureStatus: 'loading' | 'ready' | 'failed';
}

export const INITIAL_CARD_STATUS: CardStatus = { isTruncated: false, pictureStatus: 'ready' };

export const ReportCardStatusContext = createContext<(changes: Partial<CardStatus>) => void>(
  () => {},
);
