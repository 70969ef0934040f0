import { writeFileSync } from 'node:fs';

import { collectLicenses } from './licenses/collectLicenses';

const OUTPUT_PATH = 'src/generated/licenses.json';

const licenseList = collectLicenses(process.cwd());
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenseList, null, 2)}\n`);
console.log(
  `${OUTPUT_PATH}: ${licenseList.fonts.length} fonts, ${licenseList.libraries.length} libraries`,
);
