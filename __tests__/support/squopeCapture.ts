import { createSquopeCapture } from '../../src/core/squope/squopeCapture';
import { startEditSession } from './camera';
import { flushPromises } from './cleanup';
import { startTestServices, type TestOptions } from './testServices';

/** An open camera for a new entry, without the screen. */
export async function startCapture(options?: TestOptions) {
  const services = await startTestServices(options);
  const session = await startEditSession(services);
  const capture = createSquopeCapture(services, session);
  const closeScreen = capture.start();
  await flushPromises();

  async function advanceSeconds(seconds: number) {
    services.clock.advanceTime({ seconds });
    await flushPromises();
  }

  async function holdFor(seconds: number) {
    await capture.startRecording();
    await advanceSeconds(seconds);
  }

  async function recordFor(seconds: number) {
    await holdFor(seconds);
    await capture.stopRecording();
  }

  return { ...services, session, capture, closeScreen, advanceSeconds, holdFor, recordFor };
}
