import { writeFileSync } from 'node:fs';

import { writeBundle } from './iosBundle/writeBundle';
import { collectLicenses, LICENSE_LIST_PATH } from './licenses/collectLicenses';

const { fonts, libraries } = collectLicenses(writeBundle());
writeFileSync(LICENSE_LIST_PATH, `${JSON.stringify({ fonts, libraries }, null, 2)}\n`);
console.log(`${LICENSE_LIST_PATH}: ${fonts.length} fonts, ${libraries.length} libraries`);
