import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { PressableOpacity } from '../../../components/PressableOpacity';
import { RichText } from '../../../components/RichText';
import { createSnippet } from '../../../core/richText/snippet';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Entry } from '../../../models/Entry';
import { spacing } from '../../../theme';
import { AttachmentSummary } from '../../attachments/components/AttachmentSummary';
import { useLockBadge } from '../hooks/useLockBadge';
import { EntryLabels } from './EntryLabels';

interface EntryCardProps {
  entry: Entry;
  /** Replaces the time of day. */
  heading?: string;
  /** Replaces the place's name. */
  placeName?: ReactNode;
  /** Replaces the snippet. */
  children?: ReactNode;
}

export const EntryCard = memo(function EntryCard({
  entry,
  heading,
  placeName,
  children,
}: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatEntryTime } = useFormatters();
  const badge = useLockBadge(entry);
  const snippet = createSnippet(entry.bodyRich);
  const time = heading ?? formatEntryTime(entry);
  const openEntry = () => navigation.navigate('EntryDetail', { entryId: entry.id });

  return (
    // The whole card takes a tap, but only its header is the button for VoiceOver, which would
    // otherwise not reach the voice player inside.
    <PressableOpacity role="none" accessible={false} tabIndex={-1} onPress={openEntry}>
      <Card style={styles.card}>
        <PressableOpacity
          aria-label={t('journal.entry.open', { time, status: badge.label })}
          style={styles.header}
          onPress={openEntry}
        >
          <AppText variant={heading ? 'overline' : 'captionStrong'} color="onSurfaceVariant">
            {time}
          </AppText>
          <Badge {...badge} />
        </PressableOpacity>
        <AttachmentSummary content={entry} placeName={placeName}>
          {children ??
            (snippet.length > 0 && <RichText runs={snippet} variant="snippet" numberOfLines={3} />)}
        </AttachmentSummary>
        <EntryLabels entry={entry} showsVersionCount />
      </Card>
    </PressableOpacity>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
