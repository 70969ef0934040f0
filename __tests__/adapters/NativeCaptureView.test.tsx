import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { captureRef } from 'react-native-view-shot';

import { NativeCaptureView } from '../../src/adapters/NativeCaptureView';
import type { CaptureViewHandle } from '../../src/components/nativeViews/CaptureView';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '/tmp/a.png') }));

function renderCaptureView() {
  const ref = createRef<CaptureViewHandle>();
  render(<NativeCaptureView ref={ref}>{null}</NativeCaptureView>);
  return ref;
}

it('requests a PNG whose size is in pixels, not points', async () => {
  await renderCaptureView().current?.capturePng({ width: 1080, height: 1920 });

  expect(captureRef).toHaveBeenLastCalledWith(expect.anything(), {
    width: 1080,
    height: 1920,
    sizeUnit: 'px',
    format: 'png',
    result: 'tmpfile',
  });
});

it('resolves the path of the temporary file', async () => {
  const path = await renderCaptureView().current?.capturePng({ width: 1080, height: 1920 });

  expect(path).toBe('/tmp/a.png');
});

it('opts out of view flattening, which would leave no native view to capture', () => {
  renderCaptureView();

  expect(screen.root).toHaveProp('collapsable', false);
});
