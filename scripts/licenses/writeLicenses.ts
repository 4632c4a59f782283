import { writeFormattedFile } from '../writeFormattedFile';
import { collectLicenses, LICENSES_PATH } from './collectLicenses';

void writeFormattedFile(LICENSES_PATH, JSON.stringify(collectLicenses()));
