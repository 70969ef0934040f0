import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNativeViews } from '../../../hooks/useNativeViews';
import { DarkThemeScope } from '../../../theme';
import { useAppLockGate } from '../hooks/useAppLockGate';
import { UnlockPrompt } from './UnlockPrompt';

interface AppLockGateProps {
  children: ReactNode;
}

/** Mounts `children` after the first authentication, and keeps them mounted beneath later locks. */
export function AppLockGate({ children }: AppLockGateProps): ReactElement {
  const { WindowOverlay } = useNativeViews();
  const { lockState, hasUnlocked } = useAppLockGate();

  return (
    <View style={styles.fill}>
      <View aria-hidden={lockState.isLocked} collapsable={false} style={styles.fill}>
        {hasUnlocked && children}
      </View>
      {lockState.isLocked && (
        <WindowOverlay>
          <DarkThemeScope>
            <UnlockPrompt errorCode={lockState.errorCode} />
          </DarkThemeScope>
        </WindowOverlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
