import type { CapturedMedia } from '../attachments/attachmentEdits';

/** Fills in the fields that only a picture uses. */
export function createVoiceMedia(
  fields: Pick<CapturedMedia, 'localPath' | 'durationSec' | 'waveform'>,
): CapturedMedia {
  return { ...fields, kind: 'voice', thumbnailPath: null, split: false, width: 0, height: 0 };
}
