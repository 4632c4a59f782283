import { createTestServices } from '../../../test/createTestServices';
import { launchStore } from '../../../test/storage/launchStore';
import { readValues, restoreValues } from '../../../test/storage/storageValues';
import { toggleBookmark } from '../bookmarks';
import { settingsChanged } from '../settings';

/** Saves an answer to card1 and to card2, then a snapshot. `earlierValues` lack the second answer. */
function setUpSnapshot() {
  const services = createTestServices();
  const store = launchStore(services);
  store.dispatch(settingsChanged({ theme: 'dark' }));
  store.dispatch(toggleBookmark('card1'));
  store.answerCard('card1');
  const earlierValues = readValues(services.storage.main);
  store.answerCard('card2');
  store.moveToBackground();
  return { services, store, earlierValues, ...services.storage };
}

function renameKey(storage, key: string, corruptKey: string) {
  storage.set(corruptKey, storage.getString(key));
  storage.remove(key);
}

function replaceInValue(storage, key: string, text: string, corruptText: string) {
  storage.set(key, storage.getString(key).replace(text, corruptText));
}

describe.each([
  [
    'a corrupt byte that breaks the JSON of a value',
    ({ main }) => replaceInValue(main, 'progress/card1', '{', '\uFFFD'),
  ],
  [
    'a corrupt byte that puts a field out of range',
    ({ main }) => replaceInValue(main, 'progress/card1', '"box":1', '"box":9'),
  ],
  [
    'a corrupt byte in the id of a key',
    ({ main }) => renameKey(main, 'progress/card1', 'progress/cXrd1'),
  ],
  [
    'a corrupt byte in the separator of a key',
    ({ main }) => renameKey(main, 'progress/card1', 'progressXcard1'),
  ],
  [
    'a corrupt byte in the name of a setting',
    ({ main }) => renameKey(main, 'settings/theme', 'settings/thXme'),
  ],
  ['a kill that lost a record', ({ main }) => main.remove('progress/card2')],
  [
    'a kill that lost a record and the metadata',
    ({ main }) => ['progress/card2', 'metadata'].forEach((key) => main.remove(key)),
  ],
  [
    'a rollback to an earlier revision',
    ({ main, earlierValues }) => restoreValues(main, earlierValues),
  ],
  ['the loss of all keys with the .crc file', ({ main }) => main.clearAll()],
])('after %s', (_event, damageStorage) => {
  function launchAfterDamage() {
    const setup = setUpSnapshot();
    damageStorage(setup);
    const { services, store } = setup;
    return { services, expected: store.getUserData(), relaunched: launchStore(services) };
  }

  test('the launch recovers the data from the snapshot', () => {
    const { relaunched, expected } = launchAfterDamage();

    expect(relaunched.getUserData()).toEqual(expected);
    expect(relaunched.getStatus().loadNotice).toBe('recovered');
  });

  test('the following launch finds the main storage repaired', () => {
    const { services, expected } = launchAfterDamage();

    const relaunched = launchStore(services);

    expect(relaunched.getUserData()).toEqual(expected);
    expect(relaunched.getStatus().loadNotice).toBeNull();
  });
});

describe('an invalid value that the snapshot lacks', () => {
  function launchWithInvalidValue() {
    const { services, store, main } = setUpSnapshot();
    store.answerCard('card3');
    main.set('progress/card3', 'not JSON');
    return { main, savedData: store.getUserData(), relaunched: launchStore(services) };
  }

  test('costs only that value', () => {
    const { relaunched, savedData } = launchWithInvalidValue();
    const { card1, card2 } = savedData.progress;

    expect(relaunched.getUserData()).toEqual({ ...savedData, progress: { card1, card2 } });
  });

  test('moves to a quarantine key', () => {
    const { main } = launchWithInvalidValue();

    expect(main.getString('progress/card3')).toBeUndefined();
    expect(main.getString('quarantine:progress/card3')).toBe('not JSON');
  });

  test('is not reported as recovered', () => {
    expect(launchWithInvalidValue().relaunched.getStatus().loadNotice).toBe('damaged');
  });
});

test('a lost record that the snapshot lacks is not reported as recovered', () => {
  const { services, store, main } = setUpSnapshot();
  store.answerCard('card3');
  main.remove('progress/card3');

  expect(launchStore(services).getStatus().loadNotice).toBe('damaged');
});

test('a loss is not reported as recovered when the snapshot is unreadable', () => {
  const { services, main, snapshot } = setUpSnapshot();
  main.clearAll();
  snapshot.set('userData', 'not JSON');

  expect(launchStore(services).getStatus().loadNotice).toBe('damaged');
});

test('a rollback keeps the earlier records when the snapshot is unreadable', () => {
  const { services, main, snapshot, earlierValues } = setUpSnapshot();
  restoreValues(main, earlierValues);
  snapshot.set('userData', 'not JSON');

  expect(Object.keys(launchStore(services).getUserData().progress)).toEqual(['card1']);
});

test('an invalid record in the snapshot costs only that record', () => {
  const { services, store, main, snapshot } = setUpSnapshot();
  main.clearAll();
  replaceInValue(snapshot, 'userData', 'createdAt', 'crXatedAt');

  expect(launchStore(services).getUserData()).toEqual({ ...store.getUserData(), bookmarks: {} });
});

test('the loss of the snapshot alone gives no notice', () => {
  const { services, snapshot } = setUpSnapshot();
  snapshot.clearAll();

  expect(launchStore(services).getStatus().loadNotice).toBeNull();
});

test('recovery keeps an answer that is newer than the snapshot', () => {
  const { services, store, main } = setUpSnapshot();
  store.answerCard('card1');
  main.remove('progress/card2');

  expect(launchStore(services).getUserData().progress.card1.seen).toBe(2);
});

test('recovery does not restore a record that was deleted in any launch since the snapshot', () => {
  const { services, store, main } = setUpSnapshot();
  store.dispatch(toggleBookmark('card1'));
  launchStore(services).answerCard('card3');
  main.remove('progress/card2');

  expect(launchStore(services).getUserData().bookmarks).toEqual({});
});

test('recovery restores a lost record that was deleted and created again', () => {
  const { services, store, main } = setUpSnapshot();
  store.dispatch(toggleBookmark('card1'));
  store.dispatch(toggleBookmark('card1'));
  main.remove('bookmarks/card1');

  expect(launchStore(services).getUserData().bookmarks).toHaveProperty('card1');
});
