/**
 * Usage: npm run content:check -- [PATH_PREFIX...]
 *
 * Checks one batch of content files, or all of them. The totals of the complete pack are checked
 * by content/contentPack.test.ts.
 */
import { findCueErrors, measureCues } from './checks/cues';
import {
  findCaseStudyErrors,
  findDuplicateIds,
  findLinkErrors,
  findSchemaErrors,
  findTopicErrors,
} from './checks/structure';
import {
  findDuplicateOptions,
  findMatchableTermErrors,
  findPositionReferences,
  findSimilarPrompts,
} from './checks/wording';
import { COLLECTION_NAMES, readContentPack } from './contentFiles';

function exitOnErrors(errors: string[]): void {
  if (errors.length === 0) return;
  console.error(errors.join('\n'));
  process.exit(1);
}

const pathPrefixes = process.argv.slice(2);
const pack = readContentPack();
const batch = pathPrefixes.length > 0 ? readContentPack(pathPrefixes) : pack;

console.log(COLLECTION_NAMES.map((name) => `${batch[name].length} ${name}`).join(', '));
exitOnErrors(findSchemaErrors(batch));
for (const { name, percent } of measureCues(batch)) {
  console.log(`${name}: ${percent.toFixed(1)}%`);
}
exitOnErrors([
  ...findDuplicateIds(pack),
  ...findTopicErrors(batch),
  ...findLinkErrors(batch, pack),
  ...findCaseStudyErrors(batch),
  ...findPositionReferences(batch),
  ...findDuplicateOptions(batch),
  ...findSimilarPrompts(batch),
  ...findMatchableTermErrors(batch),
  ...findCueErrors(batch),
]);
