import { writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';

/** Writes `source` to `filePath` in the repository's Prettier style. */
export async function writeFormattedFile(filePath: string, source: string): Promise<void> {
  const options = await resolveConfig(filePath);
  writeFileSync(filePath, await format(source, { ...options, filepath: filePath }));
}
