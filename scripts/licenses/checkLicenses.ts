import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import { reportErrors } from '../reportErrors';
import { collectLicenses, LICENSES_PATH } from './collectLicenses';

const isCurrent = isDeepStrictEqual(
  JSON.parse(readFileSync(LICENSES_PATH, 'utf8')),
  collectLicenses(),
);
reportErrors(
  'License check',
  isCurrent ? [] : ['licenses.json differs from the bundled packages. Run "npm run licenses".'],
);
