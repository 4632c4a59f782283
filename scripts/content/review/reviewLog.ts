import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { CognitiveLevel, ContentPack } from '../../../src/core/content/types';
import { readJsonFile } from '../../readJsonFile';
import { CONTENT_DIRECTORY } from '../contentFiles';
import {
  getSubjectHash,
  listReviewSubjects,
  type ReviewPass,
  type ReviewSubject,
} from './reviewSubjects';

export const REVIEW_DIRECTORY = path.join(CONTENT_DIRECTORY, 'reviews');

export interface ReviewResult {
  id: string;
  hash: string;
  outcome: 'agreed' | 'disagreed' | 'flagged';
  level?: CognitiveLevel;
  note?: string;
}

export interface ReviewRun {
  name: string;
  pass: ReviewPass;
  recordedAt: string;
  results: ReviewResult[];
}

/** Returns the recorded runs of `pass`, oldest first. */
export function readReviewRuns(pass: ReviewPass): ReviewRun[] {
  return readdirSync(REVIEW_DIRECTORY)
    .filter((fileName) => fileName.startsWith(pass))
    .map((fileName) => readJsonFile(path.join(REVIEW_DIRECTORY, fileName)) as ReviewRun)
    .sort((first, second) => first.recordedAt.localeCompare(second.recordedAt));
}

/** Returns the subjects whose current revision was not agreed in its latest review. */
export function listPendingSubjects(pass: ReviewPass, pack: ContentPack): ReviewSubject[] {
  const results = readReviewRuns(pass).flatMap((run) => run.results);
  const outcomeByHash = new Map(results.map(({ hash, outcome }) => [hash, outcome]));
  return listReviewSubjects(pass, pack).filter(
    (subject) => outcomeByHash.get(getSubjectHash(subject)) !== 'agreed',
  );
}
