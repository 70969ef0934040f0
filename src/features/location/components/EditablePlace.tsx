import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PressableOpacity } from '../../../components/PressableOpacity';
import type { Location } from '../../../models/Location';
import { layout } from '../../../theme';
import { PlaceLabel } from './PlaceLabel';

interface EditablePlaceProps {
  location: Location;
}

export function EditablePlace({ location }: EditablePlaceProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PressableOpacity
      accessibilityHint={t('attachments.location.editHint')}
      onPress={() => navigation.navigate('Location')}
      style={styles.button}
    >
      <PlaceLabel location={location} />
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: layout.touchTarget, justifyContent: 'center' },
});
