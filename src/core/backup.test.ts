import fc from 'fast-check';

import { buildBackup, buildBackupText, buildCompleteUserData } from '../../test/builders/backup';
import { buildItemProgress } from '../../test/builders/userData';
import { describeBackup, parseBackup } from './backup';
import { createEmptyUserData, SCHEMA_VERSION, userDataSchema } from './userData';

const backup = buildBackup();
const backupText = buildBackupText();

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

/** Parses a complete backup in which the field at the dotted `path` holds `value`. */
function parseWithValue(path: string, value: unknown) {
  const editedBackup = buildBackup();
  const keys = path.split('.');
  const parent = keys.slice(0, -1).reduce((object, key) => object[key], editedBackup);
  // An assignment to `__proto__` would not create a key.
  Object.defineProperty(parent, keys.at(-1), { value, enumerable: true });
  return parseBackup(JSON.stringify(editedBackup));
}

describe('a valid file', () => {
  test.each(Object.keys(userDataSchema.shape))('carries %s', (collectionName) => {
    const expected = buildCompleteUserData()[collectionName];

    expect(Object.keys(expected)).not.toHaveLength(0);
    expect(parseBackup(backupText).backup.userData[collectionName]).toEqual(expected);
  });

  test.each([
    ['a byte order mark', `\uFEFF${backupText}`],
    ['CRLF line endings', `${JSON.stringify(backup, null, 2)}\n`.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(backup, null, '\t')],
    ['another key order', JSON.stringify(backup, reverseKeys)],
    ['timestamps with an offset', backupText.replaceAll('.000Z', '+00:00')],
    ['an added entitlement', JSON.stringify({ ...backup, entitlement: { premium: true } })],
  ])('parses the same with %s', (_change, text) => {
    expect(parseBackup(text)).toEqual({ status: 'valid', backup });
  });

  test.each(['userData.entitlement', 'userData.settings.premium'])(
    'loses the unknown field %s',
    (path) => {
      expect(parseWithValue(path, true)).toEqual({ status: 'valid', backup });
    },
  );

  test.each(['progress', 'settings'])(
    'inherits nothing from a __proto__ key in %s',
    (collectionName) => {
      const result = parseWithValue(
        `userData.${collectionName}.__proto__`,
        buildItemProgress('__proto__'),
      );

      expect(result.backup).toEqual(backup);
      expect(result.backup.userData[collectionName].seen).toBeUndefined();
    },
  );
});

describe('a refused file', () => {
  test.each([
    ['empty', ''],
    ['empty', '\uFEFF \r\n'],
    ['foreign', 'name,score\nAda,10'],
    ['foreign', '%PDF-1.7'],
    ['foreign', 'null'],
    ['foreign', '[]'],
    ['foreign', '{"format":"another-app","schemaVersion":99}'],
  ])('is reported as %s for the text %j', (status, text) => {
    expect(parseBackup(text)).toEqual({ status });
  });

  test('is reported as truncated wherever it is cut', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: backupText.length - 1 }), (length) => {
        expect(parseBackup(backupText.slice(0, length))).toEqual({ status: 'truncated' });
      }),
    );
  });

  test('is reported as newer even when its data has an unknown shape', () => {
    const text = JSON.stringify({ ...backup, schemaVersion: SCHEMA_VERSION + 1, userData: [] });

    expect(parseBackup(text)).toEqual({ status: 'newerVersion' });
  });

  test.each([
    ['schemaVersion', 0],
    ['schemaVersion', { toString: 1, valueOf: 1 }],
    ['exportedAt', 'yesterday'],
    ['userData.bookmarks', undefined],
    ['userData.progress.card1.box', 5],
    ['userData.progress.card1.seen', '1'],
    ['userData.settings.examDate', '2027-02-30'],
    ['userData.sessions.session1.items.0.optionOrder', [0, 0, 1, 2]],
    ['userData.examAttempts.attempt1.stopwatch.accumulatedMs', 1e300],
    ['userData.progress.constructor', buildItemProgress('constructor')],
  ])('names %s when it holds %j', (path, value) => {
    expect(parseWithValue(path, value)).toEqual({ status: 'invalidValue', path });
  });

  test.each([
    ['userData.progress.card1', 'itemId', 'card9'],
    ['userData.progress.card1', 'itemId', '__proto__'],
    ['userData.bookmarks.card2', 'itemId', 'card9'],
    ['userData.sessions.session1', 'id', 'session9'],
    ['userData.examAttempts.attempt1', 'id', 'attempt9'],
    ['userData.examAttempts.attempt1', 'questions.0.itemId', '__proto__'],
    ['userData.examAttempts.attempt1', 'stopwatch.runningSinceMs', -1e300],
  ])('names the record %s when its %s is %j', (path, fieldPath, value) => {
    expect(parseWithValue(`${path}.${fieldPath}`, value)).toEqual({ status: 'invalidValue', path });
  });
});

describe('describeBackup', () => {
  test('states the date and each kind of content', () => {
    expect(describeBackup(backup).split('\n')).toEqual([
      'It is from Mar 1, 2027 and holds:',
      '• 1 answered item',
      '• 2 calculations',
      '• 1 study day',
      '• 1 mock exam',
      '• 1 bookmark',
      '• 1 study plan',
    ]);
  });

  test('states that a backup of a fresh install holds no progress', () => {
    expect(describeBackup(buildBackup(createEmptyUserData()))).toMatch(/holds no progress\.$/);
  });
});
