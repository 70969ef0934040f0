import type { LandscapeName } from '../preview/media/landscape';

export interface SampleEntry {
  daysAgo: number;
  /** HH:MM on the wall clock. */
  time: string;
  /** Marks are written **bold**, *italic*, __underline__ and ~~strike~~. */
  text?: string;
  place?: string;
  photos?: LandscapeName[];
  /** Two landscapes make a split Squope. */
  squope?: LandscapeName[];
  voiceSec?: number;
}
