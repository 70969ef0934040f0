import { type ComponentType, type ReactElement, useImperativeHandle, useRef } from 'react';
import { View, type ViewInstance } from 'react-native';

import type { CaptureViewProps, PixelSize } from '../src/components/nativeViews/CaptureView';
import type { DevFileStore } from './fakeFileStore';

type PngRenderer = (size: PixelSize, view: ViewInstance | null) => Promise<Uint8Array>;

export interface FakeViewCapture {
  shouldFail: boolean;
  CaptureView: ComponentType<CaptureViewProps>;
}

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** The length (13) and type ("IHDR") of the chunk that starts with the width and the height. */
const HEADER_CHUNK_PREFIX = [0, 0, 0, 13, 0x49, 0x48, 0x44, 0x52];

/** Jest draws no pixels, so its capture is a PNG that ends after the width and the height. */
async function renderPngHeader({ width, height }: PixelSize): Promise<Uint8Array> {
  const dimensions = new DataView(new ArrayBuffer(8));
  dimensions.setUint32(0, width);
  dimensions.setUint32(4, height);
  return Uint8Array.of(
    ...PNG_SIGNATURE,
    ...HEADER_CHUNK_PREFIX,
    ...new Uint8Array(dimensions.buffer),
  );
}

export function createFakeViewCapture(
  fileStore: DevFileStore,
  renderPng: PngRenderer = renderPngHeader,
): FakeViewCapture {
  const viewCapture: FakeViewCapture = { shouldFail: false, CaptureView };
  let captureCount = 0;

  function CaptureView({ ref, style, children }: CaptureViewProps): ReactElement {
    const viewRef = useRef<ViewInstance>(null);

    useImperativeHandle(ref, () => ({
      async capturePng(size) {
        if (viewCapture.shouldFail) {
          throw new Error('Simulated capture failure: shouldFail is true');
        }
        captureCount += 1;
        const path = `${fileStore.temporaryDirectory}/capture-${captureCount}.png`;
        await fileStore.writeBytes(path, await renderPng(size, viewRef.current));
        return path;
      },
    }));

    return (
      <View ref={viewRef} style={style}>
        {children}
      </View>
    );
  }

  return viewCapture;
}
