import '@shopify/flash-list/jestSetup';

import { fireEvent, screen } from '@testing-library/react-native';

import { lightColors } from '../../../src/theme';
import { pressButton, renderApp, runAndFlush } from '../../support/renderApp';
import { createPlaceFields } from '../../support/search';
import { seedEntry, writeTestEntry } from '../../support/testServices';

function renderJournal() {
  return renderApp({
    async seed(services) {
      await seedEntry(services, '2025-06-02T12:00:00Z', 'Sardines', createPlaceFields('Porto'));
      await seedEntry(services, '2026-12-24T12:00:00Z', 'Bread, attempt six');
      await seedEntry(services, '2027-01-08T12:00:00Z', 'Slept nine hours');
      await seedEntry(services, '2027-01-09T12:00:00Z', 'Bought lemons');
    },
  });
}

function pressControl(role: 'radio' | 'switch', name: string | RegExp) {
  return runAndFlush(() => fireEvent.press(screen.getByRole(role, { name })));
}

async function searchFor(query: string) {
  await pressButton('Search');
  await runAndFlush(() => fireEvent.changeText(screen.getByRole('searchbox'), query));
}

describe('History', () => {
  it('says where the first entry will appear', async () => {
    await renderApp();

    await pressButton('History');

    expect(screen.getByText('Your first entry will appear here.')).toBeOnTheScreen();
  });

  it('shows the entries of the chosen day', async () => {
    await renderJournal();
    await pressButton('History');

    await pressControl('radio', 'Friday 8 January, 1 entry, Part of a streak');

    expect(screen.getByText('Slept nine hours')).toBeOnTheScreen();
    expect(screen.queryByText('Bought lemons')).not.toBeOnTheScreen();
  });

  it('shows the streaks and the entry count', async () => {
    await renderJournal();

    await pressButton('History');

    for (const label of ['2 day streak', '2 longest', '4 entries']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('opens an earlier month on its last written day', async () => {
    await renderJournal();
    await pressButton('History');

    await pressButton('Previous month');

    expect(screen.getByText('Bread, attempt six')).toBeOnTheScreen();
  });

  it('stops at the current month', async () => {
    await renderJournal();

    await pressButton('History');

    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  it('reaches a month whose entry is dated in the future', async () => {
    await renderApp({ seed: (services) => seedEntry(services, '2027-02-03T12:00:00Z', 'Ahead') });
    await pressButton('History');

    await pressButton('Next month');

    expect(screen.getByText('Ahead')).toBeOnTheScreen();
  });

  it('jumps to a month and year', async () => {
    await renderJournal();
    await pressButton('History');
    await pressButton(/choose a month/);
    await pressButton('Previous year');
    await pressButton('Previous year');

    await pressControl('radio', 'June 2025, 1 entry');

    expect(screen.getByText('Sardines')).toBeOnTheScreen();
  });

  it('lists every entry in the timeline under its month', async () => {
    await renderJournal();
    await pressButton('History');

    await pressControl('radio', 'Timeline');

    expect(screen.getByRole('heading', { name: 'June 2025' })).toBeOnTheScreen();
    expect(screen.getByText('Sardines')).toBeOnTheScreen();
  });

  it('loads on Retry after a failed read', async () => {
    const { device } = await renderJournal();
    device.sqlite.setFailurePattern(/journal_totals/);
    await pressButton('History');
    device.sqlite.setFailurePattern(null);

    await pressButton('Retry');

    expect(screen.getByText('Bought lemons')).toBeOnTheScreen();
  });

  it('reads the timeline again only once it is uncovered', async () => {
    const { services } = await renderJournal();
    await pressButton('History');
    await pressControl('radio', 'Timeline');
    await pressButton('Search');

    await runAndFlush(() => writeTestEntry(services, 'Written meanwhile'));
    const headingsWhileCovered = screen.queryAllByLabelText('Sunday 10 January 2027', {
      includeHiddenElements: true,
    });
    await pressButton('Back');

    expect(headingsWhileCovered).toEqual([]);
    expect(screen.getByLabelText('Sunday 10 January 2027')).toBeOnTheScreen();
  });
});

describe('Search', () => {
  it('shows the matching entries as the user types', async () => {
    await renderJournal();

    await searchFor('lem');

    expect(screen.getByText('Bought lemons')).toBeOnTheScreen();
    expect(screen.queryByText('Sardines')).not.toBeOnTheScreen();
  });

  it('highlights a match in the place name', async () => {
    await renderJournal();

    await searchFor('port');

    expect(screen.getByText('Porto')).toHaveStyle({
      backgroundColor: lightColors.primaryContainer,
    });
  });

  it('lists the entries of a filter without a query', async () => {
    await renderJournal();
    await pressButton('Search');

    await pressControl('switch', 'Location');

    expect(screen.getByText('Sardines')).toBeOnTheScreen();
  });

  it('offers to clear the filters that hide every match', async () => {
    await renderJournal();
    await searchFor('lemons');
    await pressControl('switch', 'Voice');

    await pressButton('Clear filters');

    expect(screen.getByText('Bought lemons')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await renderJournal();

    await searchFor('zeppelin');

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });

  it('searches again on Retry after a failed read', async () => {
    const { device } = await renderJournal();
    device.sqlite.setFailurePattern(/MATCH/);
    await searchFor('lemons');
    device.sqlite.setFailurePattern(null);

    await pressButton('Retry');

    expect(screen.getByText('Bought lemons')).toBeOnTheScreen();
  });
});

describe('On this day', () => {
  it.each([
    ['2026-12-10', 'One month ago'],
    ['2026-01-10', 'One year ago'],
    ['2024-01-10', '3 years ago'],
  ])('heads an entry of %s with %p', async (dayKey, expectedHeading) => {
    await renderApp({ seed: (services) => seedEntry(services, `${dayKey}T12:00:00Z`) });

    expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
  });

  it('shows entries beyond the third on request', async () => {
    await renderApp({
      async seed(services) {
        for (const year of [2023, 2024, 2025, 2026])
          await seedEntry(services, `${year}-01-10T12:00:00Z`);
      },
    });

    await pressButton('Show 1 more');

    expect(screen.getByText('4 years ago')).toBeOnTheScreen();
  });
});
