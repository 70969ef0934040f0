import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';

import { findForbiddenSources } from './iosBundle/findForbiddenSources';

const OUTPUT_DIRECTORY = 'build/ios';
const BUNDLE_PATH = `${OUTPUT_DIRECTORY}/main.js`;
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const BYTECODE_PATH = `${OUTPUT_DIRECTORY}/main.jsbundle`;
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

/** Metro writes one section per module. */
interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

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

/** Uses the options of Xcode's release build phase, which leaves minification to hermesc. */
function bundleSources(): void {
  runCommand('node_modules/.bin/react-native', [
    'bundle',
    '--entry-file=index.js',
    '--platform=ios',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${BUNDLE_PATH}`,
    `--sourcemap-output=${SOURCE_MAP_PATH}`,
    `--assets-dest=${OUTPUT_DIRECTORY}`,
  ]);
}

function assertProductionSources(): void {
  const sourceMap: IndexSourceMap = JSON.parse(readFileSync(SOURCE_MAP_PATH, 'utf8'));
  const sources = sourceMap.sections.flatMap((section) => section.map.sources);
  const forbiddenSources = findForbiddenSources(sources, process.cwd());
  if (forbiddenSources.length > 0) {
    throw new Error(`${BUNDLE_PATH} contains development files: ${forbiddenSources.join(', ')}`);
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
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
runCodegen();
bundleSources();
assertProductionSources();
compileBytecode();
console.log(`${BYTECODE_PATH}: ${(statSync(BYTECODE_PATH).size / 1e6).toFixed(1)} MB`);
