import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '../../../components/StateMessage';
import { getErrorCode } from '../../../core/errors';
import { ImportIntro } from '../components/ImportIntro';
import { ImportPreviewPage } from '../components/ImportPreviewPage';
import { ImportSummaryPage } from '../components/ImportSummaryPage';
import { ResultPage } from '../components/ResultPage';
import { TaskProgress } from '../components/TaskProgress';
import { useImport } from '../hooks/useImport';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { inspection, addition, chooseFile, addToJournal } = useImport();
  const title = t('archive.import.title');

  if (addition.state.status === 'running')
    return <TaskProgress title={title} {...addition.state} onCancel={addition.cancel} />;
  if (addition.state.status === 'finished')
    return <ImportSummaryPage summary={addition.state.result} />;

  const { state } = inspection;
  switch (state.status) {
    case 'idle':
    case 'starting':
      return <ImportIntro isPicking={state.status === 'starting'} onChooseFile={chooseFile} />;
    case 'running':
      return <TaskProgress title={title} {...state} onCancel={inspection.cancel} />;
    case 'finished':
      return (
        <ImportPreviewPage
          preview={state.result.preview}
          isStarting={addition.state.status === 'starting'}
          onAdd={addToJournal}
          onChooseFile={chooseFile}
        />
      );
    case 'failed':
      return (
        <ResultPage title={title}>
          <StateMessage
            kind="error"
            title={t('archive.import.refusedTitle')}
            message={t(`errors.${getErrorCode(state.error)}`)}
            action={{ label: t('archive.import.chooseAnotherFile'), onPress: chooseFile }}
          />
        </ResultPage>
      );
  }
}
