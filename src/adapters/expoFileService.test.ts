import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { expoFileService } from './expoFileService';

jest.mock('expo-file-system', () => ({
  File: Object.assign(jest.fn(), { pickFileAsync: jest.fn() }),
  Paths: { cache: 'file:///cache' },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const MAX_BYTES = 4;

beforeEach(() => jest.resetAllMocks());

describe('shareJsonFile', () => {
  function mockNewFile() {
    const methods = { create: jest.fn(), write: jest.fn() };
    jest.mocked(File).mockImplementation((directory, fileName) => ({
      ...methods,
      uri: `${directory}/${fileName}`,
    }));
    return methods;
  }

  test('writes the text over an earlier file of the same name', async () => {
    const file = mockNewFile();

    await expoFileService.shareJsonFile('backup.json', '{}');

    expect(file.create).toHaveBeenCalledWith({ overwrite: true });
    expect(file.write).toHaveBeenCalledWith('{}');
  });

  test('shares the cached file as JSON', async () => {
    mockNewFile();

    expect(await expoFileService.shareJsonFile('backup.json', '{}')).toBe('closed');
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/backup.json', {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  test('shares nothing after a failed write', async () => {
    mockNewFile().write.mockRejectedValue(new Error('No space left on device'));

    expect(await expoFileService.shareJsonFile('backup.json', '{}')).toBe('failed');
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test('returns failed when the share sheet does not open', async () => {
    mockNewFile();
    jest.mocked(shareAsync).mockRejectedValue(new Error('Missing activity'));

    expect(await expoFileService.shareJsonFile('backup.json', '{}')).toBe('failed');
  });
});

describe('pickTextFile', () => {
  function mockPickedFile(text: string, size = text.length) {
    const file = { size, text: jest.fn().mockResolvedValue(text) };
    jest.mocked(File.pickFileAsync).mockResolvedValue({ result: file, canceled: false });
    return file;
  }

  test('returns the text of a file of exactly maxBytes', async () => {
    mockPickedFile('1234');

    expect(await expoFileService.pickTextFile(MAX_BYTES)).toEqual({
      status: 'picked',
      text: '1234',
    });
  });

  test('accepts any MIME type', async () => {
    mockPickedFile('{}');

    await expoFileService.pickTextFile(MAX_BYTES);

    expect(File.pickFileAsync).toHaveBeenCalledWith({ mimeTypes: '*/*' });
  });

  test('does not read a file that is larger than maxBytes', async () => {
    const file = mockPickedFile('12345');

    expect(await expoFileService.pickTextFile(MAX_BYTES)).toEqual({ status: 'tooLarge' });
    expect(file.text).not.toHaveBeenCalled();
  });

  test('returns tooLarge for a large file whose provider reports no size', async () => {
    mockPickedFile('12345', 0);

    expect(await expoFileService.pickTextFile(MAX_BYTES)).toEqual({ status: 'tooLarge' });
  });

  test('returns unreadable when the read fails', async () => {
    mockPickedFile('{}').text.mockRejectedValue(new Error('Unknown text encoding'));

    expect(await expoFileService.pickTextFile(MAX_BYTES)).toEqual({ status: 'unreadable' });
  });

  test('returns cancelled when the picker is dismissed', async () => {
    jest.mocked(File.pickFileAsync).mockResolvedValue({ result: null, canceled: true });

    expect(await expoFileService.pickTextFile(MAX_BYTES)).toEqual({ status: 'cancelled' });
  });
});
