import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { PressableOpacity } from '../../../components/PressableOpacity';
import type { Attachment } from '../../../models/Attachment';
import { layout, radii, spacing, useAppTheme } from '../../../theme';
import { PictureTile } from './PictureTile';

interface RemovableTileProps {
  attachment: Attachment;
  canRemove: boolean;
  onRemove: () => void;
}

export function RemovableTile({
  attachment,
  canRemove,
  onRemove,
}: RemovableTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View>
      <PictureTile attachment={attachment} variant="composer" />
      {canRemove && (
        <PressableOpacity
          aria-label={t(`attachments.remove.action.${attachment.kind}`)}
          onPress={onRemove}
          style={styles.target}
        >
          <View style={[styles.badge, { backgroundColor: colors.background }]}>
            <Icon name="close" size={15} />
          </View>
        </PressableOpacity>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.sm,
  },
  badge: { padding: spacing.xs, borderRadius: radii.pill },
});
