import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, typography } from '../theme';
import { AppText } from './AppText';
import { Header } from './Header';
import { Screen } from './Screen';
import { ScreenTitle } from './ScreenTitle';

interface SettingsPageProps {
  title: string;
  intro?: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** A pushed screen with a back button and a large title, which moves to the header on scrolling. */
export function SettingsPage({ title, intro, footer, children }: SettingsPageProps): ReactElement {
  const navigation = useNavigation();
  const [isTitleScrolledOut, setIsTitleScrolledOut] = useState(false);

  return (
    <Screen
      header={
        <Header onBack={() => navigation.goBack()} title={isTitleScrolledOut ? title : undefined} />
      }
      footer={footer}
      onScroll={({ nativeEvent }) =>
        setIsTitleScrolledOut(nativeEvent.contentOffset.y > typography.title.lineHeight / 2)
      }
    >
      <ScreenTitle title={title} />
      {intro !== undefined && (
        <AppText color="onSurfaceVariant" style={styles.intro}>
          {intro}
        </AppText>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { marginTop: spacing.sm },
});
