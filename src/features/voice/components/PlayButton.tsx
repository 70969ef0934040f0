import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { PressableOpacity } from '../../../components/PressableOpacity';
import { radii, useAppTheme } from '../../../theme';

interface PlayButtonProps {
  isPlaying: boolean;
  onPress: () => void;
}

export function PlayButton({ isPlaying, onPress }: PlayButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <PressableOpacity
      aria-label={t(isPlaying ? 'attachments.player.pause' : 'attachments.player.play')}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.circle, { backgroundColor: colors.primary }]}>
        <Icon name={isPlaying ? 'pause' : 'play'} size={22} color="onPrimary" />
      </View>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  target: { padding: 6 },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
