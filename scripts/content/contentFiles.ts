import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { ContentPack } from '../../src/core/content/types';
import { PROJECT_DIRECTORY } from '../projectDirectory';
import { readJsonFile } from '../readJsonFile';

export const CONTENT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content');

export const COLLECTION_NAMES = [
  'flashcards',
  'questions',
  'drills',
  'terms',
  'metrics',
  'caseStudies',
] as const;
type CollectionName = (typeof COLLECTION_NAMES)[number];

/**
 * Returns the paths, relative to CONTENT_DIRECTORY, of each `<collectionName>.json` file and of
 * each JSON file in a `<collectionName>/` directory.
 */
export function listCollectionFiles(collectionName: CollectionName): string[] {
  const pattern = new RegExp(`(^|/)${collectionName}(/[^/]+)?\\.json$`);
  return readdirSync(CONTENT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .map((filePath) => filePath.replaceAll(path.sep, '/'))
    .filter((filePath) => pattern.test(filePath))
    .sort();
}

/** Reads, without validation, the content files whose absolute path starts with one of `pathPrefixes`. */
export function readContentPack(pathPrefixes: string[] = [CONTENT_DIRECTORY]): ContentPack {
  const outline = readJsonFile(path.join(CONTENT_DIRECTORY, 'outline.json')) as object;
  const collections = COLLECTION_NAMES.map((collectionName) => [
    collectionName,
    listCollectionFiles(collectionName)
      .map((filePath) => path.join(CONTENT_DIRECTORY, filePath))
      .filter((filePath) =>
        pathPrefixes.some((prefix) => filePath.startsWith(path.resolve(prefix))),
      )
      .flatMap(readJsonFile),
  ]);
  return { ...outline, ...Object.fromEntries(collections) } as ContentPack;
}
