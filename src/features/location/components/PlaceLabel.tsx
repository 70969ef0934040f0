import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { formatCoordinates } from '../../../core/location/formatCoordinates';
import type { Location } from '../../../models/Location';
import { spacing } from '../../../theme';

interface PlaceLabelProps {
  location: Location;
  /** One line, with the coordinates only when the place has no name. */
  isCompact?: boolean;
  /** Replaces the name. */
  children?: ReactNode;
}

export function PlaceLabel({
  location,
  isCompact = false,
  children,
}: PlaceLabelProps): ReactElement {
  const { t } = useTranslation();
  const { placeName } = location;
  const coordinatesText = isCompact && placeName !== '' ? null : formatCoordinates(location, t);

  return (
    <View style={styles.row}>
      <Icon name="map-marker-outline" size={16} color="onSurfaceVariant" />
      <View style={styles.text}>
        {placeName !== '' && (
          <AppText
            variant={isCompact ? 'caption' : 'captionStrong'}
            color="onSurfaceVariant"
            numberOfLines={isCompact ? 1 : undefined}
          >
            {children ?? placeName}
          </AppText>
        )}
        {coordinatesText !== null && (
          <AppText variant="caption" color="onSurfaceVariant">
            {coordinatesText}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
