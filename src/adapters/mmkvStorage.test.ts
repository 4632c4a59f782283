import { createMMKV } from 'react-native-mmkv';

import { createMmkvInstances, createMmkvStorage } from './mmkvStorage';

jest.mock('react-native-nitro-modules', () => ({}));
// Under Jest, the library's own `createMMKV` returns an instance that is kept in memory.
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

beforeEach(() => jest.clearAllMocks());

function createStorageWithValue() {
  const storage = createMmkvStorage('main');
  storage.set('key', 'value');
  return { storage, mmkv: jest.mocked(createMMKV).mock.results[0].value };
}

test('opens three separate instances that recover on error', () => {
  createMmkvInstances();

  expect(jest.mocked(createMMKV).mock.calls.flat()).toEqual(
    ['main', 'snapshot', 'entitlement'].map((id) => ({ id, recoveryStrategy: 'recover-on-error' })),
  );
});

test('getString returns the value that was set', () => {
  expect(createStorageWithValue().storage.getString('key')).toBe('value');
});

test('remove deletes only its key', () => {
  const { storage } = createStorageWithValue();
  storage.set('otherKey', 'value');

  storage.remove('key');

  expect(storage.getAllKeys()).toEqual(['otherKey']);
});

test('remove accepts a missing key', () => {
  expect(() => createStorageWithValue().storage.remove('missingKey')).not.toThrow();
});

test('clearAll deletes every key', () => {
  const { storage } = createStorageWithValue();

  storage.clearAll();

  expect(storage.getAllKeys()).toEqual([]);
});

test('set propagates a failed write', () => {
  const { storage, mmkv } = createStorageWithValue();
  mmkv.set = () => {
    throw new Error('Failed to set value');
  };

  expect(() => storage.set('key', 'otherValue')).toThrow('Failed to set value');
});

test('remove throws when MMKV keeps the key', () => {
  const { storage, mmkv } = createStorageWithValue();
  mmkv.remove = () => false;

  expect(() => storage.remove('key')).toThrow(
    'remove failed for key "key" in MMKV instance "main"',
  );
});

test('clearAll throws when MMKV keeps a key', () => {
  const { storage, mmkv } = createStorageWithValue();
  mmkv.clearAll = jest.fn();

  expect(() => storage.clearAll()).toThrow('clearAll failed for MMKV instance "main"');
});
