import { isDeepStrictEqual } from 'node:util';

import { readJsonFile } from '../readJsonFile';
import { reportErrors } from '../reportErrors';
import { collectLicenses, LICENSES_PATH } from './collectLicenses';

const isCurrent = isDeepStrictEqual(readJsonFile(LICENSES_PATH), collectLicenses());
reportErrors(
  'License check',
  isCurrent ? [] : ['licenses.json differs from the bundled packages. Run "npm run licenses".'],
);
