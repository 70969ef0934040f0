import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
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

/** A pushed screen with a back button, a large title and an optional introduction. */
export function SettingsPage({ title, intro, footer, children }: SettingsPageProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<Header onBack={() => navigation.goBack()} />} footer={footer}>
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
