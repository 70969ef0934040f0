import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { License, LicenseList } from '../../src/models/License';

const FONT_LICENSE_SUFFIX = '-OFL.txt';
const LICENSE_FILE_PATTERN = /^licen[cs]e(\.(md|txt))?$/i;

interface PackageManifest {
  license?: string;
  dependencies: Record<string, string>;
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Joins the hard-wrapped lines of each paragraph, which would wrap twice on a phone. */
function readLicenseText(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .replace(/^\s*[-=]{3,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function collectFontLicenses(fontDirectory: string): License[] {
  return readdirSync(fontDirectory)
    .filter((fileName) => fileName.endsWith(FONT_LICENSE_SUFFIX))
    .sort()
    .map((fileName) => ({
      name: path.basename(fileName, FONT_LICENSE_SUFFIX),
      spdxId: 'OFL-1.1',
      text: readLicenseText(path.join(fontDirectory, fileName)),
    }));
}

function readPackageLicense(projectDirectory: string, name: string): License {
  const directory = path.join(projectDirectory, 'node_modules', name);
  const { license: spdxId } = readManifest(directory);
  if (!spdxId) throw new Error(`package ${name} has no license field`);
  const fileName = readdirSync(directory).find((entry) => LICENSE_FILE_PATTERN.test(entry));
  return { name, spdxId, text: fileName ? readLicenseText(path.join(directory, fileName)) : null };
}

/** The licenses of the fonts in assets/fonts and of the `dependencies` in package.json. */
export function collectLicenses(projectDirectory: string): LicenseList {
  return {
    fonts: collectFontLicenses(path.join(projectDirectory, 'assets/fonts')),
    libraries: Object.keys(readManifest(projectDirectory).dependencies)
      .sort()
      .map((name) => readPackageLicense(projectDirectory, name)),
  };
}
