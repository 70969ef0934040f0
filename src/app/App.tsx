import { type ReactElement, useState } from 'react';

import type { NativeViews } from '../components/nativeViews/NativeViews';
import { createTranslator } from '../core/i18n/createTranslator';
import type { Dependencies } from '../core/platform/Dependencies';
import type { Services } from '../core/services';
import { JournalRoot } from './JournalRoot';
import { RootProviders } from './RootProviders';
import { StartupScreen } from './StartupScreen';
import { useStartup } from './useStartup';

interface AppProps {
  dependencies: Dependencies;
  views: NativeViews;
  /** Called once the journal is open and its services are running. */
  onReady?(services: Services): void;
}

export function App({ dependencies, views, onReady }: AppProps): ReactElement {
  const [translator] = useState(createTranslator);
  const { services, error, retry } = useStartup(dependencies, translator, onReady);

  return (
    <RootProviders translator={translator} views={views}>
      {services ? (
        <JournalRoot services={services} />
      ) : (
        <StartupScreen keyValueStore={dependencies.keyValueStore} error={error} onRetry={retry} />
      )}
    </RootProviders>
  );
}
