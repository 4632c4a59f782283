import { globSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { sum } from 'simple-statistics';
import { z } from 'zod';
import { reportErrors } from './reportErrors';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const PLATFORMS = ['ios', 'android'];
const BYTES_PER_MEGABYTE = 1_000_000;

/** The maximum size of a bundle minus the size of the content JSON. */
const MAX_CODE_BYTES = 6 * BYTES_PER_MEGABYTE;

// A source map names each module by its path from the project root, with a leading slash.
const ENTRY_MODULE_PATH = '/index.tsx';
const UNSHIPPED_MODULE_PATTERN = /^\/(dev|test)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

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

function findBundlePath(platform: string): string {
  const pattern = `dist/_expo/static/js/${platform}/*.hbc`;
  const [bundlePath] = globSync(pattern, { cwd: PROJECT_DIRECTORY });
  if (bundlePath === undefined) {
    throw new Error(`No file matches ${pattern}. Run "npm run export" first.`);
  }
  return path.join(PROJECT_DIRECTORY, bundlePath);
}

function findModuleErrors(bundlePath: string): string[] {
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  if (!sources.includes(ENTRY_MODULE_PATH)) {
    return [`The source map lacks ${ENTRY_MODULE_PATH}: the entry point or path format changed.`];
  }
  return sources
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
