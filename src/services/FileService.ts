import type { ShareResult } from './ShareService';

export type PickFileResult =
  { status: 'picked'; text: string } | { status: 'cancelled' | 'tooLarge' | 'unreadable' };

export interface FileService {
  /** Offers `text` through the share sheet as a JSON file named `fileName`. */
  shareJsonFile: (fileName: string, text: string) => Promise<ShareResult>;
  /** Opens the file picker. A file larger than `maxBytes` is not read. */
  pickTextFile: (maxBytes: number) => Promise<PickFileResult>;
}
