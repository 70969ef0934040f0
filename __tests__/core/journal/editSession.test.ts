import { correctClock } from '../../../src/core/journal/correctClock';
import { findDayRecord } from '../../../src/core/journal/dayRepository';
import { createEditSession } from '../../../src/core/journal/editSession';
import { listDayEntries } from '../../../src/core/journal/entryRepository';
import { eraseAllEntries } from '../../../src/core/journal/erasure';
import { flushPromises, registerCleanup } from '../../support/cleanup';
import { createBody, createPhoto, startTestServices } from '../../support/testServices';

async function startSession(options = {}) {
  const services = await startTestServices(options);
  const session = createEditSession(services, await services.entries.createDraft());
  registerCleanup(session.start());
  async function advanceTime(duration) {
    services.clock.advanceTime(duration);
    await flushPromises();
  }
  const listEntries = () => listDayEntries(services.database, '2027-01-10');
  return { ...services, services, session, advanceTime, listEntries };
}

it('saves within two seconds while typing continues', async () => {
  const { session, advanceTime, listEntries } = await startSession();
  session.setBody(createBody('a'));
  await advanceTime(1500);
  session.setBody(createBody('ab'));

  await advanceTime(500);

  expect(await listEntries()).toMatchObject([{ plainText: 'ab' }]);
});

it('saves when the app turns inactive', async () => {
  const { session, device, listEntries } = await startSession();
  session.setBody(createBody('abc'));

  device.appLifecycle.setValue('inactive');
  await flushPromises();

  expect(await listEntries()).toMatchObject([{ plainText: 'abc' }]);
});

it('keeps "abc" when the app enters the background 100 ms later and is terminated', async () => {
  const { session, device, advanceTime, stop } = await startSession();
  session.setBody(createBody('abc'));
  await advanceTime(100);
  device.appLifecycle.setValue('background');
  await flushPromises();
  stop();

  const { database } = await startTestServices({ device });

  expect(await listDayEntries(database, '2027-01-10')).toMatchObject([{ plainText: 'abc' }]);
});

describe('a first word typed at 19:59:59', () => {
  async function typeAndReachLock() {
    const context = await startSession({ now: '2027-01-10T19:59:59Z' });
    context.session.setBody(createBody('word'));
    await context.advanceTime({ seconds: 1 });
    return context;
  }

  it('is saved and locked', async () => {
    const { listEntries } = await typeAndReachLock();

    expect(await listEntries()).toMatchObject([{ plainText: 'word', state: 'locked' }]);
  });

  it('qualifies the day', async () => {
    const { database } = await typeAndReachLock();

    expect(await findDayRecord(database, '2027-01-10')).toMatchObject({ qualifies: true });
  });
});

describe('a keystroke that awaits autosave when a wrong year is corrected', () => {
  async function typeAndCorrectClock() {
    const { services, session, clock, database } = await startSession({
      now: '2028-01-10T15:00:00Z',
    });
    session.setBody(createBody('word'));
    clock.setDeviceTime('2027-01-10T15:00:00Z');
    await correctClock(services, clock.getDeviceTime());
    await flushPromises();
    return listDayEntries(database, '2028-01-10');
  }

  it('is saved', async () => {
    expect(await typeAndCorrectClock()).toMatchObject([{ plainText: 'word' }]);
  });

  it('is locked and outside the streak', async () => {
    expect(await typeAndCorrectClock()).toMatchObject([
      { state: 'locked', isStreakEligible: false },
    ]);
  });
});

it('refuses a keystroke after the lock', async () => {
  const { session, clock } = await startSession();
  clock.setDeviceTime('2027-01-10T20:00:00Z');

  expect(() => session.setBody(createBody('late'))).toThrow(
    expect.objectContaining({ code: 'ENTRY_LOCKED' }),
  );
});

it('accepts a capture that began before the lock, after the final save of the text', async () => {
  const { session, time, advanceTime, listEntries } = await startSession({
    now: '2027-01-10T19:59:57Z',
  });
  const startedAt = time.getNow();
  session.setBody(createBody('a'));
  await advanceTime({ seconds: 2 });
  session.setBody(createBody('ab'));
  await advanceTime({ seconds: 1 });

  const photo = createPhoto(session.getValue().entry.id);
  await session.applyEdit((content) => ({ ...content, attachments: [photo] }), startedAt);

  expect(await listEntries()).toMatchObject([{ plainText: 'ab', attachments: [photo] }]);
});

it('retries a failed save, even past the lock', async () => {
  const { session, device, advanceTime, listEntries } = await startSession({
    now: '2027-01-10T19:59:00Z',
  });
  device.sqlite.setFailurePattern(/INSERT INTO entries/);
  session.setBody(createBody('kept'));
  await advanceTime({ minutes: 5 });
  device.sqlite.setFailurePattern(null);

  await advanceTime({ seconds: 2 });

  expect(await listEntries()).toMatchObject([{ plainText: 'kept' }]);
});

it('saves a keystroke that arrives during a save', async () => {
  const { session, advanceTime, listEntries } = await startSession();
  session.setBody(createBody('a'));
  const firstSave = session.save();
  await Promise.resolve();
  session.setBody(createBody('ab'));
  await firstSave;

  await advanceTime({ seconds: 2 });

  expect(await listEntries()).toMatchObject([{ plainText: 'ab', otherVersions: [] }]);
});

it('keeps writing possible after all entries are deleted elsewhere', async () => {
  const { session, services, listEntries } = await startSession();
  session.setBody(createBody('before'));
  await session.save();
  await eraseAllEntries(services);

  session.setBody(createBody('after'));
  await session.save();

  expect(await listEntries()).toMatchObject([{ plainText: 'after' }]);
});

describe('an emptied open entry', () => {
  async function startEmptiedSession() {
    const context = await startSession();
    context.session.setBody(createBody('text'));
    await context.session.save();
    context.session.setBody([]);
    return context;
  }

  it('keeps its stored text during autosave', async () => {
    const { advanceTime, listEntries } = await startEmptiedSession();

    await advanceTime({ seconds: 2 });

    expect(await listEntries()).toMatchObject([{ plainText: 'text' }]);
  });

  it('is deleted on leaving', async () => {
    const { session, listEntries } = await startEmptiedSession();

    await session.finish();

    expect(await listEntries()).toEqual([]);
  });

  it('is deleted at the lock', async () => {
    const { advanceTime, listEntries } = await startEmptiedSession();

    await advanceTime({ hours: 5 });

    expect(await listEntries()).toEqual([]);
  });
});
