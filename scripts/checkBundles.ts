import { globSync, statSync } from 'node:fs';
import path from 'node:path';
import { sum } from 'simple-statistics';
import { findBundlePath, listModulePaths, PLATFORMS } from './exportedBundles';
import { PROJECT_DIRECTORY } from './projectDirectory';
import { reportErrors } from './reportErrors';

const BYTES_PER_MEGABYTE = 1_000_000;

/** The maximum size of a bundle minus the size of the content JSON. */
const MAX_CODE_BYTES = 6 * BYTES_PER_MEGABYTE;

const ENTRY_MODULE_PATH = '/index.tsx';
const UNSHIPPED_MODULE_PATTERN = /^\/(dev|test)\//;

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

function measureContentBytes(): number {
  const filePaths = globSync('content/**/*.json', {
    cwd: PROJECT_DIRECTORY,
    exclude: ['content/reviews/**'],
  });
  return sum(filePaths.map((filePath) => statSync(path.join(PROJECT_DIRECTORY, filePath)).size));
}

function findModuleErrors(bundlePath: string): string[] {
  const modulePaths = listModulePaths(bundlePath);
  if (!modulePaths.includes(ENTRY_MODULE_PATH)) {
    return [`The source map lacks ${ENTRY_MODULE_PATH}: the entry point or path format changed.`];
  }
  return modulePaths
    .filter((modulePath) => UNSHIPPED_MODULE_PATTERN.test(modulePath))
    .map((modulePath) => `The bundle must not contain ${modulePath}.`);
}

function checkBundle(platform: string, contentBytes: number): void {
  const bundlePath = findBundlePath(platform);
  const bundleBytes = statSync(bundlePath).size;
  const codeBytes = bundleBytes - contentBytes;
  console.log(
    `${platform}: bundle ${formatMegabytes(bundleBytes)}, content JSON ${formatMegabytes(contentBytes)}, difference ${formatMegabytes(codeBytes)}`,
  );

  const errors = findModuleErrors(bundlePath);
  if (codeBytes > MAX_CODE_BYTES) {
    errors.push(
      `The bundle exceeds the content JSON by ${formatMegabytes(codeBytes)}; the limit is ${formatMegabytes(MAX_CODE_BYTES)}.`,
    );
  }
  reportErrors(`Bundle check for ${platform}`, errors);
}

const contentBytes = measureContentBytes();
for (const platform of PLATFORMS) {
  checkBundle(platform, contentBytes);
}
