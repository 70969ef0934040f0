import { createRoot } from 'react-dom/client';

import { App } from '../../src/app/App';
import type { Services } from '../../src/core/services';
import { DevPanel } from '../panel/DevPanel';
import { loadLargeJournal } from '../sampleJournal/loadLargeJournal';
import { loadSampleJournal } from '../sampleJournal/loadSampleJournal';
import { adaptWebEditor } from './adaptWebEditor';
import { openBrowserHost } from './browserHost';
import { acquireStorageLock, applyRequestedReset } from './browserStorage';
import { createPreviewDependencies } from './createPreviewDependencies';

const appRoot = createRoot(document.getElementById('root')!);
const panelElement = window.parent.document.getElementById('panel');
const panelRoot =
  panelElement && createRoot(panelElement.appendChild(document.createElement('div')));
// The panel belongs to the parent page, which outlives a reload of the iframe.
addEventListener('pagehide', () => panelElement?.replaceChildren());

await acquireStorageLock(() =>
  appRoot.render(
    <p className="notice">Inkset is open in another tab. Close that tab to continue here.</p>,
  ),
);
await applyRequestedReset();

// On iOS the bundled fonts are available before the first render.
const [host] = await Promise.all([
  openBrowserHost(),
  ...[...document.fonts].map((font) => font.load()),
]);
const { dependencies, views } = createPreviewDependencies(host);

function publishServices(services: Services): void {
  window.inkset = {
    dependencies,
    services,
    loadSampleJournal: () => loadSampleJournal(services, dependencies.fileStore),
    loadLargeJournal: (entryCount) => loadLargeJournal(services, entryCount),
  };
  panelRoot?.render(<DevPanel dependencies={dependencies} services={services} />);
}

adaptWebEditor();
window.inkset = { ...window.inkset, dependencies };
panelRoot?.render(<DevPanel dependencies={dependencies} services={null} />);
appRoot.render(<App dependencies={dependencies} views={views} onReady={publishServices} />);
