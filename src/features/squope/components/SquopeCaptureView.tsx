import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { StateMessage } from '../../../components/StateMessage';
import { useSquopeCamera } from '../hooks/useSquopeCamera';
import { CameraLayout } from './CameraLayout';
import { ExportView } from './ExportView';
import { ReviewView } from './ReviewView';
import { ViewfinderView } from './ViewfinderView';

export function SquopeCaptureView(): ReactElement {
  const { t } = useTranslation();
  const { capture, state, isConfirmingDiscard, confirmDiscard, cancelDiscard } = useSquopeCamera();

  function renderStep(): ReactElement {
    switch (state.status) {
      case 'idle':
      case 'starting':
      case 'recording':
        return <ViewfinderView capture={capture} state={state} />;
      case 'exporting':
        return <ExportView capture={capture} />;
      case 'review':
      case 'saving':
        return (
          <ReviewView capture={capture} video={state.video} isSaving={state.status === 'saving'} />
        );
      case 'failed':
        return (
          <CameraLayout isScrollable>
            <StateMessage
              kind="error"
              title={t('camera.squope.failedTitle')}
              message={t(`errors.${state.errorCode}`)}
              action={{ label: t('ui.retry'), onPress: capture.retry }}
            />
          </CameraLayout>
        );
      case 'attached':
      case 'cancelled':
        return <CameraLayout />;
    }
  }

  return (
    <>
      {renderStep()}
      <ConfirmDialog
        visible={isConfirmingDiscard}
        title={t('camera.squope.discardTitle')}
        message={t('camera.squope.discardMessage')}
        confirmLabel={t('camera.squope.discard')}
        cancelLabel={t('camera.squope.keep')}
        isDestructive
        onConfirm={confirmDiscard}
        onCancel={cancelDiscard}
      />
    </>
  );
}
