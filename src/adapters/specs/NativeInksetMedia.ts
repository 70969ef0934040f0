import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

type PixelSize = { width: number; height: number };

type VideoTrackInfo = {
  durationSec: number;
  naturalSize: PixelSize;
  preferredTransform: { a: number; b: number; c: number; d: number; tx: number; ty: number };
};

type AudioFileInfo = { durationSec: number; levelsDb: number[] };

type ExportProgress = { outputPath: string; progress: number };

/**
 * `MediaProcessor` documents the methods. A rejection has the `code` `disk_full`, `file_missing`
 * or `failed`.
 */
export interface Spec extends TurboModule {
  inspectVideo(path: string): Promise<VideoTrackInfo>;
  inspectAudio(path: string, maxLevelCount: number): Promise<AudioFileInfo>;
  /** `compositionJson` is a serialized `VideoComposition`. */
  exportVideo(compositionJson: string, outputPath: string): Promise<void>;
  writePosterFrame(videoPath: string, outputPath: string, maxSidePx: number): Promise<void>;
  encodeJpeg(sourcePath: string, outputPath: string, maxSidePx: number): Promise<PixelSize>;
  readonly onExportProgress: CodegenTypes.EventEmitter<ExportProgress>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('InksetMedia');
