import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import packageManifest from '../../package.json';
import type { License, LicenseList } from '../../src/models/License';
import { type EmbeddedNotice, ICON_FONT_NOTICE, NATIVE_LIBRARY_NOTICES } from './embeddedNotices';

export const LICENSE_LIST_PATH = 'src/generated/licenses.json';

const FONT_DIRECTORY = 'assets/fonts';
const TERMS_DIRECTORY = 'scripts/licenses/terms';
const FONT_LICENSE_SUFFIX = '-OFL.txt';
const LICENSE_FILE_PATTERN = /^licen[cs]e(\.(md|txt))?$/i;
/** Greedy, so that a file of a nested package matches that package. */
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

/** Joins the hard-wrapped lines of each paragraph, which would wrap twice on a phone. */
function readLicenseText(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .replace(/^\s*[-=]{3,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function readFontLicenses(): License[] {
  return readdirSync(FONT_DIRECTORY)
    .filter((fileName) => fileName.endsWith(FONT_LICENSE_SUFFIX))
    .map((fileName) => ({
      name: path.basename(fileName, FONT_LICENSE_SUFFIX),
      spdxId: 'OFL-1.1',
      text: readLicenseText(path.join(FONT_DIRECTORY, fileName)),
    }));
}

function readEmbeddedLicense({ name, spdxId, attribution }: EmbeddedNotice): License {
  const terms = readLicenseText(path.join(TERMS_DIRECTORY, `${spdxId}.txt`));
  return { name, spdxId, text: `${attribution}\n\n${terms}` };
}

function readPackageLicense(directory: string): License {
  const { name, license: spdxId }: { name: string; license?: string } = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  if (!spdxId) throw new Error(`package ${name} has no license field`);
  const fileName = readdirSync(directory).find((entry) => LICENSE_FILE_PATTERN.test(entry));
  return { name, spdxId, text: fileName ? readLicenseText(path.join(directory, fileName)) : null };
}

/** A direct dependency can ship native code and no JavaScript, so the bundle is not enough. */
function listPackageDirectories(bundleSources: string[]): string[] {
  const bundled = bundleSources.flatMap(
    (source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? [],
  );
  const direct = Object.keys(packageManifest.dependencies).map((name) => `node_modules/${name}`);
  return [...new Set([...bundled.sort(), ...direct])];
}

/** Sorts by name, and lists a package that is installed in several versions once. */
function sortLicenses(licenses: License[]): License[] {
  const licensesByName = new Map(licenses.map((license) => [license.name, license]));
  return [...licensesByName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

/** The licenses of everything in the iOS app. `bundleSources` are the bundle's file paths. */
export function collectLicenses(bundleSources: string[]): LicenseList {
  return {
    fonts: sortLicenses([...readFontLicenses(), readEmbeddedLicense(ICON_FONT_NOTICE)]),
    libraries: sortLicenses([
      ...listPackageDirectories(bundleSources).map(readPackageLicense),
      ...NATIVE_LIBRARY_NOTICES.map(readEmbeddedLicense),
    ]),
  };
}
