import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';

export const OUTPUT_DIRECTORY = 'build/ios';
export const BUNDLE_PATH = `${OUTPUT_DIRECTORY}/main.js`;

const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;

/** Metro writes one section per module. */
interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

/**
 * Returns the paths of the bundled files. It uses the options of Xcode's release build phase,
 * which leaves minification to hermesc.
 */
export function writeBundle(): string[] {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  execFileSync(
    'node_modules/.bin/react-native',
    [
      'bundle',
      '--entry-file=index.js',
      '--platform=ios',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${BUNDLE_PATH}`,
      `--sourcemap-output=${SOURCE_MAP_PATH}`,
      `--assets-dest=${OUTPUT_DIRECTORY}`,
    ],
    { stdio: 'inherit' },
  );
  const sourceMap: IndexSourceMap = JSON.parse(readFileSync(SOURCE_MAP_PATH, 'utf8'));
  return sourceMap.sections.flatMap((section) => section.map.sources);
}
