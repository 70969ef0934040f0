import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountdownBadge } from '../../../components/CountdownBadge';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { useEditSession } from '../../../hooks/useEditSession';
import { useObservableSelector } from '../../../hooks/useObservable';
import { fixedColors } from '../../../theme';

/** The controls of every state take this height, so the picture above them stays in place. */
const FOOTER_HEIGHT = 136;

interface CameraLayoutProps {
  footer?: ReactNode;
  /** For a message in place of the picture and the controls. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export function CameraLayout({
  footer,
  isScrollable = false,
  children,
}: CameraLayoutProps): ReactElement {
  const navigation = useNavigation();
  const entry = useObservableSelector(useEditSession(), (state) => state.entry);

  return (
    <Screen
      isScrollable={isScrollable}
      backdrop={<View style={styles.backdrop} />}
      header={
        <Header onClose={() => navigation.goBack()}>
          <CountdownBadge entry={entry} />
        </Header>
      }
      footer={!isScrollable && <View style={styles.footer}>{footer}</View>}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: fixedColors.black },
  footer: { minHeight: FOOTER_HEIGHT, justifyContent: 'center' },
});
