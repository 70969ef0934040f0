import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useAppTheme } from '../../../theme';
import { getSquopeShape } from '../squopeShape';

const CAPTION_HEIGHT = 56;

interface CameraStageProps {
  isSplit: boolean;
  /** Below the frame. */
  caption?: ReactNode;
  children: ReactNode;
}

/** The largest Squope frame that fits between the header and the controls. */
export function CameraStage({ isSplit, caption, children }: CameraStageProps): ReactElement {
  const { colors } = useAppTheme();
  const [stageHeight, setStageHeight] = useState(0);
  const aspectRatio = isSplit ? 2 : 1;
  const maxWidth = Math.max(0, stageHeight - CAPTION_HEIGHT) * aspectRatio;

  return (
    <View
      style={styles.stage}
      onLayout={(event) => setStageHeight(event.nativeEvent.layout.height)}
    >
      <View
        accessibilityIgnoresInvertColors
        style={[
          styles.frame,
          getSquopeShape(!isSplit),
          { aspectRatio, maxWidth, backgroundColor: colors.background },
        ]}
      >
        {children}
      </View>
      <View style={styles.caption}>{caption}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  frame: { width: '100%' },
  caption: { height: CAPTION_HEIGHT, justifyContent: 'center' },
});
