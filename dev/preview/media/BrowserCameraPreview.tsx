import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { CameraPreviewProps } from '../../../src/components/nativeViews/CameraPreview';
import { SECOND_MS } from '../../../src/models/Time';
import { drawLandscape } from './landscape';
import { CAMERA_LANDSCAPES } from './sampleCaptures';

const SIZE = { width: 720, height: 720 };
const FRAME_INTERVAL_MS = 50;

export function BrowserCameraPreview({ feed, style }: CameraPreviewProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    const startTime = performance.now();
    function drawFrame(): void {
      const context = canvasRef.current?.getContext('2d');
      const timeSec = (performance.now() - startTime) / SECOND_MS;
      if (context) drawLandscape(context, SIZE, CAMERA_LANDSCAPES[feed.position], timeSec);
    }
    drawFrame();
    const intervalId = setInterval(drawFrame, FRAME_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [feed]);

  return (
    <View style={style}>
      <canvas
        ref={canvasRef}
        {...SIZE}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
      />
    </View>
  );
}
