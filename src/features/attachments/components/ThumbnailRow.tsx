import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { Attachment } from '../../../models/Attachment';
import { radii, spacing, useAppTheme } from '../../../theme';
import { PictureTile } from './PictureTile';

interface ThumbnailRowProps {
  pictures: Attachment[];
  maxCount: number;
}

export function ThumbnailRow({ pictures, maxCount }: ThumbnailRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const hiddenCount = pictures.length - maxCount;

  return (
    <View style={styles.row}>
      {pictures.slice(0, maxCount).map((picture) => (
        <PictureTile key={picture.id} attachment={picture} variant="row" />
      ))}
      {hiddenCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.surface }]}>
          <AppText variant="captionStrong" maxFontSizeMultiplier={1.3}>
            {t('attachments.overflowCount', { count: hiddenCount })}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
  },
});
