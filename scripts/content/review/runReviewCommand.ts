/**
 * Usage: npm run -s content:review -- COMMAND
 *
 *   export PASS [PATH_PREFIX...]    prints the sheet for a reviewer
 *   record PASS NAME ANSWER_FILE    scores the answers and adds them to content/reviews/
 *   report                          prints the figures of all recorded reviews
 */
import { readFileSync } from 'node:fs';
import { shuffle } from 'simple-statistics';
import { z } from 'zod';

import { readContentPack } from '../contentFiles';
import { listPendingSubjects } from './reviewLog';
import { formatReviewReport, formatScore } from './reviewReport';
import { formatReviewSheet, scoreAnswerLine } from './reviewSheet';
import { getSubjectHash, listReviewSubjects, REVIEW_PASSES } from './reviewSubjects';
import { writeReviewRun } from './writeReviewRun';

const OPTIONS_ONLY_SAMPLE_SIZE = 100;
const passSchema = z.enum(REVIEW_PASSES);

function exportSheet(commandArguments: string[]): void {
  const [pass, ...pathPrefixes] = z.tuple([passSchema], z.string()).parse(commandArguments);
  const pack = pathPrefixes.length > 0 ? readContentPack(pathPrefixes) : readContentPack();
  const subjects =
    pass === 'options-only'
      ? shuffle(listReviewSubjects(pass, pack)).slice(0, OPTIONS_ONLY_SAMPLE_SIZE)
      : listPendingSubjects(pass, pack);
  console.log(formatReviewSheet(subjects));
}

async function recordAnswers(commandArguments: string[]): Promise<void> {
  const [pass, name, answerPath] = z
    .tuple([passSchema, z.string(), z.string()])
    .parse(commandArguments);
  const subjects = listReviewSubjects(pass, readContentPack());
  const subjectsByHash = new Map(subjects.map((subject) => [getSubjectHash(subject), subject]));
  const answerLines = readFileSync(answerPath, 'utf8').trim().split(/\n+/);
  const results = answerLines.map((line) => scoreAnswerLine(line, subjectsByHash));
  await writeReviewRun({ name, pass, recordedAt: new Date().toISOString(), results });

  console.log(formatScore(results));
  // A key that the options-only reviewer found is the defect; in the other passes, any other outcome is.
  const expectedOutcome = pass === 'options-only' ? 'disagreed' : 'agreed';
  const defects = results.filter(({ outcome }) => outcome !== expectedOutcome);
  for (const { id, outcome, note = '' } of defects) console.log(id, outcome, note);
}

function printReport(): void {
  console.log(formatReviewReport(readContentPack()));
}

const COMMANDS = { export: exportSheet, record: recordAnswers, report: printReport };
const commandName = z.enum(['export', 'record', 'report']).parse(process.argv[2]);
void COMMANDS[commandName](process.argv.slice(3));
