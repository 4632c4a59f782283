import { globSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { PROJECT_DIRECTORY } from './projectDirectory';
import { readJsonFile } from './readJsonFile';

export const PLATFORMS = ['ios', 'android'];

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export function findBundlePath(platform: string): string {
  const pattern = `dist/_expo/static/js/${platform}/*.hbc`;
  const [bundlePath] = globSync(pattern, { cwd: PROJECT_DIRECTORY });
  if (bundlePath === undefined) {
    throw new Error(`No file matches ${pattern}. Run "npm run export" first.`);
  }
  return path.join(PROJECT_DIRECTORY, bundlePath);
}

/** Returns the path of each module in a bundle, from the project root and with a leading slash. */
export function listModulePaths(bundlePath: string): string[] {
  return sourceMapSchema.parse(readJsonFile(`${bundlePath}.map`)).sources;
}
