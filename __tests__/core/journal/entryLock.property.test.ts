import fc from 'fast-check';

import { createNodeDevice, openOnboardedServices } from '../../../dev/node/createNodeDevice';
import { correctClock } from '../../../src/core/journal/correctClock';
import { isEntryEditable } from '../../../src/core/journal/entryLock';
import { getVisibleEntry } from '../../../src/core/journal/entryRepository';
import { HOUR_MS } from '../../../src/models/Time';
import { createContent, writeTestEntry } from '../../support/testServices';

const TIME_ZONES = ['Pacific/Pago_Pago', 'America/New_York', 'Asia/Kolkata', 'Pacific/Kiritimati'];

const shiftArbitrary = fc.integer({ min: -30 * HOUR_MS, max: 30 * HOUR_MS });
const stepArbitrary = fc.oneof(
  fc.record({ kind: fc.constant('wait'), durationMs: fc.integer({ min: 0, max: 3 * HOUR_MS }) }),
  fc.record({ kind: fc.constant('setClock'), shiftMs: shiftArbitrary }),
  fc.record({ kind: fc.constant('serverTime'), shiftMs: shiftArbitrary }),
  fc.record({ kind: fc.constant('setZone'), timeZone: fc.constantFrom(...TIME_ZONES) }),
  fc.record({ kind: fc.constant('setLockTime'), minutes: fc.integer({ min: 0, max: 1439 }) }),
  fc.record({ kind: fc.constantFrom('restart', 'reboot') }),
);

async function applyStep(device, services, step) {
  const { clock } = device;
  const shiftedTime = clock.getDeviceTime() + (step.shiftMs ?? 0);
  if (step.kind === 'wait') clock.advanceTime(step.durationMs);
  if (step.kind === 'setClock') clock.setDeviceTime(new Date(shiftedTime).toISOString());
  if (step.kind === 'serverTime') await correctClock(services, shiftedTime);
  if (step.kind === 'setZone') clock.setTimeZone(step.timeZone);
  if (step.kind === 'setLockTime') await services.lockTime.changeLockTime(step.minutes);
  if (step.kind === 'reboot') clock.reboot();
  return ['restart', 'reboot'].includes(step.kind) ? openOnboardedServices(device) : services;
}

it('never makes a locked entry writable, whatever happens to the clock and the zone', async () => {
  let lockedStepCount = 0;

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 25, size: 'max' }), async (steps) => {
      const device = createNodeDevice({ now: '2027-01-10T18:00:00Z' });
      let services = await openOnboardedServices(device);
      const { id } = await writeTestEntry(services, 'original');
      let wasLocked = false;

      for (const step of steps) {
        services = await applyStep(device, services, step);
        const entry = await getVisibleEntry(services.database, id);
        wasLocked ||= !isEntryEditable(entry, services.time.getNow());
        if (!wasLocked) continue;
        lockedStepCount++;
        await expect(
          services.entries.saveContent(entry, createContent('rewritten')),
        ).rejects.toMatchObject({ code: 'ENTRY_LOCKED' });
      }
      device.sqlite.dispose();
    }),
  );

  expect(lockedStepCount).toBeGreaterThan(100);
});
