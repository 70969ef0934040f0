import type { NativeViews } from '../../src/components/nativeViews/NativeViews';
import type { AudioPlayer } from '../../src/core/platform/AudioPlayer';
import { createFakeDependencies, type FakeDependencies } from '../createFakeDependencies';
import { createFakeViews } from '../createFakeViews';
import { createFakeCamera } from '../fakeCamera';
import { createFakeDocumentPicker } from '../fakeDocumentPicker';
import { createFakeInstagramStories } from '../fakeInstagramStories';
import { createFakeMediaProcessor } from '../fakeMediaProcessor';
import { createFakePhotoPicker } from '../fakePhotoPicker';
import { createFakeShareSheet } from '../fakeShareSheet';
import { createFakeViewCapture, type FakeViewCapture } from '../fakeViewCapture';
import type { BrowserHost } from './browserHost';
import { BrowserTimePicker } from './BrowserTimePicker';
import { createBrowserAudioPlayer } from './createBrowserAudioPlayer';
import { createBrowserPdfRenderer } from './createBrowserPdfRenderer';
import { downloadSharedFile } from './downloadSharedFile';
import { BrowserCameraPreview } from './media/BrowserCameraPreview';
import { BrowserVideoPlayer } from './media/BrowserVideoPlayer';
import { createBrowserMediaProcessor } from './media/createBrowserMediaProcessor';
import { renderSampleClip, renderSamplePhoto } from './media/sampleCaptures';
import { persistSystemSettings } from './persistSystemSettings';
import { promptForZipFile } from './promptForZipFile';
import { renderViewToPng } from './renderViewToPng';

export type PreviewDependencies = Omit<FakeDependencies, 'audioPlayer'> &
  BrowserHost & { audioPlayer: AudioPlayer; viewCapture: FakeViewCapture };

/** The shared fakes, with the parts that a browser can really do: play, draw and download. */
export function createPreviewDependencies(host: BrowserHost): {
  dependencies: PreviewDependencies;
  views: NativeViews;
} {
  const { clock, fileStore } = host;
  const viewCapture = createFakeViewCapture(fileStore, renderViewToPng);
  const fakes = createFakeDependencies(host);
  persistSystemSettings(fakes);
  const dependencies = {
    ...fakes,
    audioPlayer: createBrowserAudioPlayer(fileStore),
    camera: createFakeCamera(clock, fileStore, fakes.appLifecycle, renderSampleClip),
    documentPicker: createFakeDocumentPicker(fileStore, promptForZipFile),
    instagramStories: createFakeInstagramStories(fileStore, downloadSharedFile),
    mediaProcessor: createFakeMediaProcessor(clock, createBrowserMediaProcessor(fileStore)),
    pdfRenderer: createBrowserPdfRenderer(fileStore),
    photoPicker: createFakePhotoPicker(clock, fileStore, renderSamplePhoto),
    shareSheet: createFakeShareSheet(fileStore, downloadSharedFile),
    viewCapture,
  };
  const views = {
    ...createFakeViews(viewCapture),
    CameraPreview: BrowserCameraPreview,
    TimePicker: BrowserTimePicker,
    VideoPlayer: BrowserVideoPlayer,
  };
  return { dependencies, views };
}
