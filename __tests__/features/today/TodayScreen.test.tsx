import { fireEvent, screen } from '@testing-library/react-native';

import {
  pressButton,
  renderApp,
  runAndFlush,
  typeInEditor,
  writeEntryOnScreen,
} from '../../support/renderApp';
import { seedEntry, writeTestEntry } from '../../support/testServices';

it('lists entries newest first', async () => {
  const app = await renderApp();
  await writeEntryOnScreen('First');
  await app.advanceTime({ hours: 1 });
  await writeEntryOnScreen('Second');

  const rows = screen.getAllByRole('button', { name: /^Entry from/ });

  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    'Entry from 4:00 pm, Editable until 8:00 pm',
    'Entry from 3:00 pm, Editable until 8:00 pm',
  ]);
});

it('follows a 24-hour clock', async () => {
  await renderApp({ regionalFormat: { uses24HourClock: true } });

  expect(screen.getByText('Nothing written today — it locks at 20:00.')).toBeOnTheScreen();
});

it("marks this week's written days", async () => {
  await renderApp({ seed: (services) => seedEntry(services, '2027-01-08T12:00:00Z') });

  expect(screen.getByLabelText('Friday, written')).toBeOnTheScreen();
  expect(screen.getByLabelText('Saturday, not written')).toBeOnTheScreen();
});

it('does not call a future day unwritten', async () => {
  await renderApp({ now: '2027-01-08T15:00:00Z' });

  expect(screen.getByLabelText('Saturday')).toBeOnTheScreen();
});

it("reads this week's days again on Retry", async () => {
  const { services, device } = await renderApp();
  services.database.subscribe(['entries'], () => device.sqlite.setFailurePattern(/SELECT/));
  await runAndFlush(() => writeTestEntry(services, 'text'));
  device.sqlite.setFailurePattern(null);

  await runAndFlush(() => fireEvent.press(screen.getAllByRole('button', { name: 'Retry' })[0]));

  expect(screen.getByLabelText('Sunday, written')).toBeOnTheScreen();
});

it('speaks the remaining time in words', async () => {
  await renderApp({ now: '2027-01-10T18:24:00Z' });

  expect(screen.getByLabelText('1 hour 36 minutes until today locks')).toBeOnTheScreen();
});

it('opens a new day at midnight', async () => {
  const app = await renderApp({ now: '2027-01-10T23:59:59Z' });

  await app.advanceTime({ seconds: 1 });

  expect(screen.getByText('Monday 11 January')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New entry' })).toBeEnabled();
});

it('turns the ring back to the countdown on a new day', async () => {
  const app = await renderApp();
  await pressButton(/until today locks/);

  await app.advanceTime({ days: 1 });

  expect(screen.getByRole('button', { name: /until today locks/ })).toBeOnTheScreen();
});

it('says "tomorrow" when travel moves an entry\'s lock past midnight', async () => {
  const app = await renderApp({
    now: '2027-01-10T10:00:00Z',
    seed: (services) => writeTestEntry(services, 'text'),
  });

  app.clock.setTimeZone('Asia/Tokyo');
  await app.advanceTime({ seconds: 1 });

  expect(screen.getByText('Editable until 5:00 am tomorrow')).toBeOnTheScreen();
});

it('plays one haptic at the lock', async () => {
  const app = await renderApp({ now: '2027-01-10T19:59:59Z' });

  await app.advanceTime({ seconds: 1 });
  await app.advanceTime({ seconds: 1 });

  expect(app.device.haptics.playedKinds).toEqual(['impact']);
});

it('says when the device clock is more than an hour behind', async () => {
  const app = await renderApp();
  app.clock.setDeviceTime('2027-01-10T13:00:00Z');

  await app.advanceTime({ seconds: 1 });

  expect(screen.getByText(/clock is behind/)).toBeOnTheScreen();
});

describe('rendering', () => {
  /** A component that renders again gives its host element a new props object. */
  const getTextProps = (text: string) =>
    screen.getByText(text, { includeHiddenElements: true }).props;
  const renderWithEntry = () => renderApp({ seed: (services) => writeTestEntry(services, 'Row') });

  it('updates the ring and no row on a clock tick', async () => {
    const app = await renderWithEntry();
    const [rowProps, titleProps] = ['Row', 'Today'].map(getTextProps);

    await app.advanceTime({ minutes: 1 });

    expect(screen.getByText('04:59')).toBeOnTheScreen();
    expect(getTextProps('Row')).toBe(rowProps);
    expect(getTextProps('Today')).toBe(titleProps);
  });

  it('updates no row on a keystroke', async () => {
    await renderWithEntry();
    await pressButton('New entry');
    const rowProps = getTextProps('Row');

    await typeInEditor('a');

    expect(getTextProps('Row')).toBe(rowProps);
  });
});
