import { readdirSync } from 'node:fs';
import path from 'node:path';

import { collectLicenses } from '../../scripts/licenses/collectLicenses';

function listLibraryNames(...relativeSources: string[]) {
  const { libraries } = collectLicenses(relativeSources.map((source) => path.resolve(source)));
  return libraries.map(({ name }) => name);
}

it('lists a transitive package that is in the bundle', () => {
  expect(listLibraryNames('node_modules/@babel/runtime/helpers/get.js')).toContain(
    '@babel/runtime',
  );
});

it('omits an installed package that is not in the bundle', () => {
  expect(listLibraryNames('src/app/App.tsx')).not.toContain('@babel/runtime');
});

it('lists a direct dependency that has no file in the bundle', () => {
  expect(listLibraryNames()).toContain('react-native-nitro-image');
});

it('lists a package once when it is both bundled and a direct dependency', () => {
  const names = listLibraryNames('node_modules/react/index.js');

  expect(names.filter((name) => name === 'react')).toHaveLength(1);
});

it("gives a native library's attribution before its terms", () => {
  const hermes = collectLicenses([]).libraries.find(({ name }) => name === 'Hermes');

  expect(hermes?.text).toMatch(/^Copyright \(c\) Meta .+\n\nPermission is hereby granted/);
});

it('lists the family of every text font, and the icon font', () => {
  const fontFiles = readdirSync('assets/fonts').filter((fileName) => fileName.endsWith('.ttf'));
  const families = fontFiles.map((fileName) => fileName.split('-')[0]);

  expect(new Set(collectLicenses([]).fonts.map(({ name }) => name))).toEqual(
    new Set([...families, 'Material Design Icons']),
  );
});
