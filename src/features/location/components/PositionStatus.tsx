import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PressableOpacity } from '../../../components/PressableOpacity';
import { formatCoordinates } from '../../../core/location/formatCoordinates';
import { radii, spacing, useAppTheme } from '../../../theme';
import { PermissionNotice } from '../../permissions/components/PermissionNotice';
import type { PositionLookup } from '../hooks/useLocationEditor';

interface PositionStatusProps {
  lookup: PositionLookup;
}

export function PositionStatus({ lookup }: PositionStatusProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { coordinates, errorCode, permissionStatus } = lookup;
  const coordinatesText = formatCoordinates(coordinates, t);
  const panelStyle = [styles.panel, { backgroundColor: colors.surfaceVariant }];

  if (coordinatesText !== null) {
    return (
      <View style={panelStyle}>
        <Icon name="crosshairs-gps" size={20} color="primary" />
        <View accessible style={styles.text}>
          <AppText variant="bodyStrong">{coordinatesText}</AppText>
          {coordinates.accuracyM !== null && (
            <AppText variant="caption" color="onSurfaceVariant">
              {t('attachments.location.accuracy', { meters: Math.ceil(coordinates.accuracyM) })}
            </AppText>
          )}
        </View>
        <IconButton
          icon="close"
          iconSize={20}
          color="onSurfaceVariant"
          label={t('attachments.location.clearCoordinates')}
          onPress={lookup.clearCoordinates}
        />
      </View>
    );
  }

  if (permissionStatus === 'denied' || permissionStatus === 'restricted') {
    return <PermissionNotice kind="location" status={permissionStatus} isCompact />;
  }

  if (lookup.isLocating) {
    const label = t('attachments.location.locating');
    return (
      <View accessible role="progressbar" aria-label={label} style={panelStyle}>
        <ActivityIndicator color={colors.primary} aria-hidden />
        <AppText color="onSurfaceVariant" style={styles.text}>
          {label}
        </AppText>
      </View>
    );
  }

  if (errorCode !== null) {
    return (
      <Banner
        icon="crosshairs-question"
        text={t(`errors.${errorCode}`)}
        action={{ label: t('ui.retry'), onPress: lookup.locateDevice }}
      />
    );
  }

  return (
    <PressableOpacity onPress={lookup.locateDevice} style={panelStyle}>
      <Icon name="crosshairs" size={20} color="primary" />
      <AppText variant="bodyStrong" style={styles.text}>
        {t('attachments.location.locate')}
      </AppText>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.tile,
  },
  text: { flex: 1 },
});
