import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService } from '../services/FileService';

export const expoFileService: FileService = {
  async shareJsonFile(fileName, text) {
    try {
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      await file.write(text);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
      return 'closed';
    } catch {
      return 'failed';
    }
  },

  async pickTextFile(maxBytes) {
    try {
      // Mail and cloud apps label a JSON file with various MIME types.
      const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
      if (!file) return { status: 'cancelled' };
      if (file.size > maxBytes) return { status: 'tooLarge' };
      const text = await file.text();
      // On Android, `size` is 0 when the file's provider does not report it.
      return text.length > maxBytes ? { status: 'tooLarge' } : { status: 'picked', text };
    } catch {
      return { status: 'unreadable' };
    }
  },
};
