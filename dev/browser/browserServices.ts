/// <reference lib="dom" />
import type { PickFileResult } from '../../src/services/FileService';
import type { Services } from '../../src/services/Services';
import type { ShareResult } from '../../src/services/ShareService';
import { browserReminderService } from './browserReminderService';

function downloadText(fileName: string, text: string): Promise<ShareResult> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = fileName;
  link.click();
  return Promise.resolve('closed');
}

function pickFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function pickTextFile(maxBytes: number): Promise<PickFileResult> {
  const file = await pickFile();
  if (!file) return { status: 'cancelled' };
  return file.size > maxBytes
    ? { status: 'tooLarge' }
    : { status: 'picked', text: await file.text() };
}

/** A desktop browser has no share sheet, so `files` and `share` download a file instead. */
export const browserServices: Pick<Services, 'files' | 'share' | 'reminders'> = {
  files: { shareJsonFile: downloadText, pickTextFile },
  share: { shareText: (message) => downloadText('shared-text.txt', message) },
  reminders: browserReminderService,
};
