import { exportSquope } from '../../../src/core/squope/exportSquope';
import { createTestServices } from '../../support/testServices';

async function recordSplitClips() {
  const services = await createTestServices();
  const session = await services.device.camera.openSession(['front', 'back']);
  const recording = await session.startRecording(60);
  services.clock.advanceTime({ seconds: 4 });
  await recording.stop();
  const { paths } = await recording.result;
  const truncateClip = (path: string) => services.device.fileStore.writeText(path, '');
  return { services, paths, truncateClip };
}

it('keeps the readable half of a split recording as a square', async () => {
  const { services, paths, truncateClip } = await recordSplitClips();
  await truncateClip(paths[0]!);

  expect(await exportSquope(services, paths)).toMatchObject({ split: false, durationSec: 4 });
});

it('rejects when no clip is readable', async () => {
  const { services, paths, truncateClip } = await recordSplitClips();
  await Promise.all(paths.map(truncateClip));

  await expect(exportSquope(services, paths)).rejects.toMatchObject({
    code: 'RECORDING_UNREADABLE',
  });
});
