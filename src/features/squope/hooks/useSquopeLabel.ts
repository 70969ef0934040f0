import { useTranslation } from 'react-i18next';

import { formatDuration } from '../../../core/attachments/formatDuration';
import { SECOND_MS } from '../../../models/Time';

/** The duration as M:SS, never 0:00, and the accessibility label that contains it. */
export function useSquopeLabel(
  durationSec: number,
  isSplit: boolean,
): { duration: string; label: string } {
  const { t } = useTranslation();
  const duration = formatDuration(Math.max(1, Math.round(durationSec)) * SECOND_MS);
  const label = t(isSplit ? 'camera.squope.splitLabel' : 'camera.squope.label', { duration });
  return { duration, label };
}
