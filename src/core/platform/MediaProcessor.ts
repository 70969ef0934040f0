export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  x: number;
  y: number;
}

/** Maps (x, y) to (a·x + c·y + tx, b·x + d·y + ty), with the origin at the top left. */
export interface AffineTransform {
  a: number;
  b: number;
  c: number;
  d: number;
  tx: number;
  ty: number;
}

export interface VideoInfo {
  durationSec: number;
  /** The size of the stored frames, before `preferredTransform`. */
  naturalSize: Size;
  /** The rotation or reflection that displays the stored frames upright. */
  preferredTransform: AffineTransform;
}

export interface AudioInfo {
  durationSec: number;
  /** The average power of consecutive segments of equal length, in dBFS. */
  levelsDb: number[];
}

export interface VideoLayer {
  sourcePath: string;
  /** In the coordinates of the stored frames; applied before `transform`. */
  cropRectangle: Rectangle;
  /** From the coordinates of the stored frames to those of the output. */
  transform: AffineTransform;
}

export interface VideoComposition {
  renderSize: Size;
  durationSec: number;
  layers: VideoLayer[];
}

/**
 * Paths are absolute and have no scheme, and an existing output file is replaced. A method rejects
 * with an `AppError` whose code is `DISK_FULL`, `FILE_MISSING`, `MEDIA_UNREADABLE` or
 * `EXPORT_FAILED`.
 */
export interface MediaProcessor {
  inspectVideo(path: string): Promise<VideoInfo>;
  inspectAudio(path: string, maxLevelCount: number): Promise<AudioInfo>;
  /** Writes H.264 in MP4 with the sound of the first layer. `progress` is in 0..1. */
  exportVideo(
    composition: VideoComposition,
    outputPath: string,
    onProgress: (progress: number) => void,
  ): Promise<void>;
  /** Writes the first frame as an upright JPEG whose long side is at most `maxSidePx`. */
  writePosterFrame(videoPath: string, outputPath: string, maxSidePx: number): Promise<void>;
  /**
   * Re-encodes a HEIC, PNG, GIF or JPEG image as an upright JPEG without metadata, whose long side
   * is at most `maxSidePx`. Never enlarges. Resolves the size of the output.
   */
  encodeJpeg(sourcePath: string, outputPath: string, maxSidePx: number): Promise<Size>;
}
