import { readdirSync } from 'node:fs';

import { collectLicenses } from '../../scripts/licenses/collectLicenses';
import generatedList from '../../src/generated/licenses.json';

it('matches src/generated/licenses.json, which `npm run licenses` writes', () => {
  expect(generatedList).toEqual(collectLicenses(process.cwd()));
});

it('has a license for the family of every bundled font', () => {
  const fontFiles = readdirSync('assets/fonts').filter((fileName) => fileName.endsWith('.ttf'));
  const families = new Set(fontFiles.map((fileName) => fileName.split('-')[0]));

  expect(generatedList.fonts.map(({ name }) => name)).toEqual([...families].sort());
});
