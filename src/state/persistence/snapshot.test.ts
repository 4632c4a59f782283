import { saveUserData } from '../../../dev/saveUserData';
import { buildBackup, buildCompleteUserData } from '../../../test/builders/backup';
import { createTestServices } from '../../../test/createTestServices';
import { injectWriteFailures } from '../../../test/storage/injectWriteFailures';
import { launchStore } from '../../../test/storage/launchStore';
import { readAllValues, readValues, restoreValues } from '../../../test/storage/storageValues';
import { createEmptyUserData } from '../../core/userData';
import { submitExam } from '../exam/examThunks';
import { importBackup, resetProgress } from '../userData';

function readSnapshotData({ storage }) {
  return JSON.parse(storage.snapshot.getString('userData') ?? 'null');
}

describe('the snapshot', () => {
  test('is saved after a session', async () => {
    const services = createTestServices();
    const store = launchStore(services);

    store.answerCard('card1');
    await jest.runAllTimersAsync();

    expect(readSnapshotData(services)).toEqual(store.getUserData());
  });

  test('is saved after an exam', async () => {
    const services = createTestServices();
    saveUserData(services.storage, buildCompleteUserData());
    const store = launchStore(services);

    store.dispatch(submitExam());
    await jest.runAllTimersAsync();

    expect(readSnapshotData(services)).toEqual(store.getUserData());
  });

  test('is not saved after an answer in the middle of a session', async () => {
    const services = createTestServices();
    const store = launchStore(services);

    store.startCardSession();
    store.gradeCurrentCard();
    await jest.runAllTimersAsync();

    expect(readSnapshotData(services)).toBeNull();
  });

  test('is retried after a failed write', () => {
    const services = createTestServices();
    const store = launchStore(services);
    injectWriteFailures(
      { snapshot: services.storage.snapshot },
      { successCount: 1, failureCount: 1 },
    );
    store.answerCard('card1');
    store.moveToBackground();

    store.moveToBackground();

    expect(readSnapshotData(services)).toEqual(store.getUserData());
  });
});

describe.each([
  ['a reset', resetProgress(), createEmptyUserData()],
  ['an import', importBackup(buildBackup()), buildCompleteUserData()],
])('%s', (_name, replaceUserData, expected) => {
  /** Saves an answer to card3, which neither replacement contains, and a snapshot. */
  function setUpSnapshot() {
    const services = createTestServices();
    const store = launchStore(services);
    store.answerCard('card3');
    store.moveToBackground();
    return { services, store, ...services.storage };
  }

  test('is not undone when the main storage is lost before the next snapshot', () => {
    const { services, store, main } = setUpSnapshot();
    store.dispatch(replaceUserData);

    main.clearAll();

    expect(launchStore(services).getUserData().progress).not.toHaveProperty('card3');
  });

  test('is not undone by a rollback of the main storage', async () => {
    const { services, store, main } = setUpSnapshot();
    const earlierValues = readValues(main);
    store.dispatch(replaceUserData);
    await jest.runAllTimersAsync();

    restoreValues(main, earlierValues);

    expect(launchStore(services).getUserData()).toEqual(expected);
  });

  test('is not saved while the snapshot cannot be cleared', () => {
    const { store, main, snapshot } = setUpSnapshot();
    const earlierValues = readValues(main);
    injectWriteFailures({ snapshot });

    store.dispatch(replaceUserData);

    expect(readValues(main)).toEqual(earlierValues);
    expect(store.getStatus().hasUnsavedChanges).toBe(true);
  });

  test('reports no success while it is unsaved', () => {
    const { services, store, main } = setUpSnapshot();
    injectWriteFailures({ main });

    store.dispatch(replaceUserData);

    expect(services.feedback.showToast).not.toHaveBeenCalled();
  });

  test.each([
    ['saved', 0],
    ['unsaved', Infinity],
  ])('removes a quarantined value that is %s', (_state, failureCount) => {
    const { services, main } = setUpSnapshot();
    main.set('progress/card3', 'not JSON');
    const failures = injectWriteFailures({ main }, { failureCount });
    const relaunched = launchStore(services);
    failures.stopFailures();

    relaunched.dispatch(replaceUserData);

    expect(JSON.stringify(readAllValues(services.storage))).not.toContain('card3');
  });
});
