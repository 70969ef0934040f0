import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Ring } from '../../../components/Ring';
import type { SquopeCapture } from '../../../core/squope/squopeCapture';
import { useObservableSelector } from '../../../hooks/useObservable';
import { CameraLayout } from './CameraLayout';
import { CameraStage } from './CameraStage';

interface ExportViewProps {
  capture: SquopeCapture;
}

export function ExportView({ capture }: ExportViewProps): ReactElement {
  const { t } = useTranslation();
  const isSplit = useObservableSelector(capture.viewfinder, (state) => state.isSplit);
  const percentage = useObservableSelector(capture.exportProgress, (progress) =>
    Math.round(progress * 100),
  );
  const title = t('camera.squope.exporting');

  return (
    <CameraLayout>
      <CameraStage
        isSplit={isSplit}
        caption={
          <AppText variant="sectionTitle" maxFontSizeMultiplier={1.3} aria-hidden>
            {title}
          </AppText>
        }
      >
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          style={styles.progress}
        >
          <Ring progress={percentage / 100} size={isSplit ? 124 : 156}>
            <AppText variant="sectionTitle" maxFontSizeMultiplier={1.3} style={styles.percentage}>
              {t('camera.squope.percentage', { percentage })}
            </AppText>
          </Ring>
        </View>
      </CameraStage>
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  percentage: { fontVariant: ['tabular-nums'] },
});
