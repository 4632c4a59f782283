import { existsSync } from 'node:fs';
import path from 'node:path';

import { writeFormattedFile } from '../../writeFormattedFile';
import { REVIEW_DIRECTORY, type ReviewRun } from './reviewLog';

export async function writeReviewRun(run: ReviewRun): Promise<void> {
  const filePath = path.join(REVIEW_DIRECTORY, `${run.pass}.${run.name}.json`);
  if (existsSync(filePath)) {
    throw new Error(`name must be unused for pass ${run.pass}, received ${run.name}`);
  }
  await writeFormattedFile(filePath, JSON.stringify(run));
}
