import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Ring } from '../../../components/Ring';
import { Screen } from '../../../components/Screen';
import type { ArchiveProgress } from '../../../core/archive/archiveTypes';
import { spacing } from '../../../theme';

interface TaskProgressProps {
  title: string;
  progress: ArchiveProgress;
  isCancelling: boolean;
  onCancel: () => void;
}

export function TaskProgress({
  title,
  progress,
  isCancelling,
  onCancel,
}: TaskProgressProps): ReactElement {
  const { t } = useTranslation();
  const percent = Math.floor(progress.fraction * 100);
  const stageLabel = t(`archive.progress.${isCancelling ? 'stopping' : progress.stage}`);
  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <Button
          label={t('ui.cancel')}
          variant="secondary"
          isBusy={isCancelling}
          onPress={onCancel}
        />
      }
      contentStyle={styles.content}
    >
      <View
        accessible
        role="progressbar"
        aria-label={stageLabel}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <Ring progress={percent / 100}>
          <AppText variant="digits" maxFontSizeMultiplier={1.2}>
            {t('archive.progress.percent', { percent })}
          </AppText>
        </Ring>
      </View>
      <View style={styles.text}>
        <AppText variant="sectionTitle" align="center">
          {stageLabel}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {t('archive.progress.hint')}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.xxxl },
  text: { gap: spacing.xs },
});
