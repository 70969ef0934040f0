import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync, statSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import { findForbiddenSources } from './iosBundle/findForbiddenSources';
import { BUNDLE_PATH, OUTPUT_DIRECTORY, writeBundle } from './iosBundle/writeBundle';
import { collectLicenses, LICENSE_LIST_PATH } from './licenses/collectLicenses';

const BYTECODE_PATH = `${OUTPUT_DIRECTORY}/main.jsbundle`;
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { stdio: 'inherit' });
}

function runCodegen(): void {
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    '--targetPlatform=ios',
    `--outputPath=${OUTPUT_DIRECTORY}/codegen`,
  ]);
}

function assertProductionSources(sources: string[]): void {
  const forbiddenSources = findForbiddenSources(sources, process.cwd());
  if (forbiddenSources.length > 0) {
    throw new Error(`${BUNDLE_PATH} contains development files: ${forbiddenSources.join(', ')}`);
  }
}

function assertLicenseListIsCurrent(sources: string[]): void {
  const licenseList: unknown = JSON.parse(readFileSync(LICENSE_LIST_PATH, 'utf8'));
  if (!isDeepStrictEqual(licenseList, collectLicenses(sources))) {
    throw new Error(`${LICENSE_LIST_PATH} does not match ${BUNDLE_PATH}: run \`npm run licenses\``);
  }
}

function compileBytecode(): void {
  runCommand(`node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`, [
    '-emit-binary',
    '-O',
    // hermesc warns about every global that the runtime defines.
    '-w',
    `-out=${BYTECODE_PATH}`,
    BUNDLE_PATH,
  ]);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
const bundleSources = writeBundle();
assertProductionSources(bundleSources);
assertLicenseListIsCurrent(bundleSources);
runCodegen();
compileBytecode();
console.log(`${BYTECODE_PATH}: ${(statSync(BYTECODE_PATH).size / 1e6).toFixed(1)} MB`);
