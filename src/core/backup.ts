import { sum } from 'simple-statistics';
import * as z from 'zod/mini';

import { formatCount, formatDate } from './format';
import { parseJson } from './parseJson';
import { timestampSchema } from './schemas';
import { SCHEMA_VERSION, userDataSchema, type UserData } from './userData';

const BACKUP_FORMAT = 'quality-auditor-exam-study-backup';
export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  schemaVersion: z.optional(z.unknown()),
});
const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  schemaVersion: z.literal(SCHEMA_VERSION),
  exportedAt: timestampSchema,
  userData: userDataSchema,
});
export type Backup = z.infer<typeof backupSchema>;

type BackupError =
  | { status: 'empty' | 'truncated' | 'foreign' | 'newerVersion' }
  | { status: 'invalidValue'; path: string };

export type BackupParseResult = { status: 'valid'; backup: Backup } | BackupError;

export function serializeBackup(userData: UserData, exportedAt: string): string {
  const backup: Backup = {
    format: BACKUP_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    userData,
  };
  return JSON.stringify(backup);
}

export function parseBackup(fileText: string): BackupParseResult {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') return { status: 'empty' };

  const value = parseJson(text);
  if (value === undefined) return { status: text.startsWith('{') ? 'truncated' : 'foreign' };

  const header = headerSchema.safeParse(value);
  if (!header.success) return { status: 'foreign' };
  const { schemaVersion } = header.data;
  if (typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION)
    return { status: 'newerVersion' };

  const backup = backupSchema.safeParse(value);
  if (!backup.success)
    return { status: 'invalidValue', path: backup.error.issues[0]?.path.join('.') ?? '' };
  return { status: 'valid', backup: backup.data };
}

/** Returns the text that tells the user the date and the contents of a backup. */
export function describeBackup({ exportedAt, userData }: Backup): string {
  const countByNoun = {
    'answered item': Object.keys(userData.progress).length,
    calculation: sum(
      Object.values(userData.calculationProgress).map(({ answerCount }) => answerCount),
    ),
    'study day': Object.keys(userData.dailyActivity).length,
    'mock exam': Object.keys(userData.examAttempts).length,
    bookmark: Object.keys(userData.bookmarks).length,
    'study plan': userData.settings.dailyMinutes === null ? 0 : 1,
  };
  const contentLines = Object.entries(countByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => `• ${formatCount(count, noun)}`);
  const dateText = formatDate(new Date(exportedAt));
  if (contentLines.length === 0) return `It is from ${dateText} and holds no progress.`;
  return [`It is from ${dateText} and holds:`, ...contentLines].join('\n');
}
