import { fireEvent, screen } from '@testing-library/react-native';

import { listDayEntries } from '../../../src/core/journal/entryRepository';
import { unlockEntry } from '../../../src/core/journal/unlockEntry';
import {
  getEditor,
  pressButton,
  renderApp,
  runAndFlush,
  typeInEditor,
} from '../../support/renderApp';
import { seedEntry } from '../../support/testServices';

// The editor's commands need a native view.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  dispatchCommand: jest.fn(),
}));

async function openComposer(options = {}) {
  const app = await renderApp(options);
  await pressButton('New entry');
  return app;
}

function listEntries(app) {
  return listDayEntries(app.services.database, '2027-01-10');
}

it('shows the Saved mark only once the text is stored', async () => {
  const app = await openComposer();
  await typeInEditor('text');
  expect(screen.queryByText('Saved')).toBeNull();

  await app.advanceTime({ seconds: 2 });

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('stores marks as runs on leaving', async () => {
  const app = await openComposer();
  await typeInEditor('I was <b>not</b>');

  await pressButton('Done');

  expect((await listEntries(app))[0].bodyRich).toEqual([
    { text: 'I was ', marks: [] },
    { text: 'not', marks: ['bold'] },
  ]);
});

it('stores marked text, which the editor reports only on request', async () => {
  const app = await openComposer();
  fireEvent(getEditor(), 'inputFocus');
  await pressButton('Done');

  const nativeEvent = { requestId: 1, html: '<html><p>きょう</p></html>' };
  await runAndFlush(() => fireEvent(getEditor(), 'requestHtmlResult', { nativeEvent }));

  expect(await listEntries(app)).toMatchObject([{ plainText: 'きょう' }]);
});

it('does not treat a report of unchanged text as an edit', async () => {
  const app = await openComposer();
  await typeInEditor('text');
  await app.advanceTime({ seconds: 2 });

  await typeInEditor('text');

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it("saves and closes on VoiceOver's escape gesture", async () => {
  await openComposer();
  await typeInEditor('text');

  await runAndFlush(() => fireEvent(getEditor(), 'accessibilityEscape'));

  expect(screen.getByRole('button', { name: /^Entry from/ })).toBeOnTheScreen();
});

it('discards an empty draft', async () => {
  const app = await openComposer();

  await pressButton('Done');

  expect(await listEntries(app)).toEqual([]);
});

it('shows which marks are active', async () => {
  await openComposer();
  const inactive = { isActive: false };
  const nativeEvent = { bold: inactive, italic: inactive, underline: inactive };

  fireEvent(getEditor(), 'changeState', {
    nativeEvent: { ...nativeEvent, strikeThrough: { isActive: true } },
  });

  expect(screen.getByRole('switch', { checked: true })).toHaveAccessibleName('Strikethrough');
});

it('refuses text past the limit and keeps what was written', async () => {
  const app = await openComposer();
  await typeInEditor('kept');

  await typeInEditor(`kept${'a'.repeat(100_000)}`);
  await app.advanceTime({ seconds: 2 });

  expect(screen.getByText(/up to 100,000 characters/)).toBeOnTheScreen();
  expect(await listEntries(app)).toMatchObject([{ plainText: 'kept' }]);
});

it('leaves the text in yesterday when it stays open past midnight', async () => {
  const app = await openComposer({ now: '2027-01-10T23:58:00Z', lockTimeMinutes: 1439 });
  await typeInEditor('Late');

  await app.advanceTo('2027-01-11T00:01:00Z');
  await pressButton('Done');

  expect(await listEntries(app)).toMatchObject([{ plainText: 'Late', state: 'locked' }]);
  expect(screen.getByRole('button', { name: 'New entry' })).toBeEnabled();
});

it('opens once on a double tap', async () => {
  await renderApp();
  const button = screen.getByRole('button', { name: 'New entry' });
  await runAndFlush(() => [button, button].forEach((target) => fireEvent.press(target)));

  await pressButton('Done');

  expect(screen.queryByLabelText('Entry text')).toBeNull();
});

describe('when the disk is full', () => {
  async function failSave() {
    const app = await openComposer();
    app.device.sqlite.setFailurePattern(/INSERT INTO entries/, 'database or disk is full');
    await typeInEditor('kept');
    await app.advanceTime({ seconds: 2 });
    return app;
  }

  it('names the cause', async () => {
    await failSave();

    expect(screen.getByText(/aren’t saved yet\. Your device is out of storage/)).toBeOnTheScreen();
  });

  it('asks before leaving', async () => {
    await failSave();

    await pressButton('Done');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('saves on Retry', async () => {
    const app = await failSave();
    app.device.sqlite.setFailurePattern(null);

    await pressButton('Retry');

    expect(await listEntries(app)).toMatchObject([{ plainText: 'kept' }]);
  });
});

it('asks before deleting an unlocked entry that was emptied', async () => {
  const app = await renderApp({
    now: '2027-01-10T21:00:00Z',
    async seed(services) {
      const { id } = await seedEntry(services, '2027-01-10T12:00:00Z');
      await services.database.runTransaction((transaction) =>
        unlockEntry(transaction, id, services.time.getNow()),
      );
    },
  });
  await pressButton(/^Entry from/);
  await pressButton('Edit');
  await typeInEditor('');

  await pressButton('Done');
  expect(await listEntries(app)).toHaveLength(1);
  await pressButton('Delete');

  expect(await listEntries(app)).toEqual([]);
});
