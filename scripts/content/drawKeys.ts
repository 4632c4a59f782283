/**
 * Usage: npm run content:draw-keys -- DRAFT_FILE
 *
 * Assigns a random `correctIndex` to each draft question that has none, and prints the drawn
 * options. Options written before the draw cannot reveal the key.
 */
import { randomInt } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { z } from 'zod';

import { OPTION_COUNT } from '../../src/core/content/types';
import { readJsonFile } from '../readJsonFile';

const draftSchema = z.looseObject({
  id: z.string(),
  options: z.array(z.string()).length(OPTION_COUNT),
  correctIndex: z.int().default(() => randomInt(OPTION_COUNT)),
});

const draftPath = z.string('DRAFT_FILE is required').parse(process.argv[2]);
const drafts = z.array(draftSchema).parse(readJsonFile(draftPath));
writeFileSync(draftPath, JSON.stringify(drafts, null, 2));
for (const { id, options, correctIndex } of drafts) {
  console.log(id, correctIndex, options[correctIndex]);
}
