import { createTestServices } from '../../../test/createTestServices';
import { injectWriteFailures } from '../../../test/storage/injectWriteFailures';
import { launchStore } from '../../../test/storage/launchStore';
import { toggleBookmark } from '../bookmarks';
import { saveRetryRequested } from './storageStatusSlice';

function setUpStore() {
  const services = createTestServices();
  return { services, store: launchStore(services), ...services.storage };
}

test('an action writes only the records that it changed', () => {
  const { store, main } = setUpStore();
  store.answerCard('card1');
  const setSpy = jest.spyOn(main, 'set');

  store.dispatch(toggleBookmark('card2'));

  const writtenKeys = setSpy.mock.calls.map(([key]) => key);
  expect(writtenKeys).toEqual(['pendingBatch', 'bookmarks/card2', 'schemaVersion', 'metadata']);
});

test('a launch with intact data writes nothing', () => {
  const { services, store } = setUpStore();
  store.answerCard('card1');
  const failures = injectWriteFailures(services.storage);

  launchStore(services);

  expect(failures.getFailedWriteCount()).toBe(0);
});

describe('a batch that a kill interrupted', () => {
  function killDuringAnswer() {
    const { services, store, main } = setUpStore();
    store.startCardSession();
    const failures = injectWriteFailures({ main }, { successCount: 2 });
    store.gradeCurrentCard();
    failures.stopFailures();
    return { services, main, expected: store.getUserData() };
  }

  test('is applied in full at launch', () => {
    const { services, expected } = killDuringAnswer();

    expect(launchStore(services).getUserData()).toEqual(expected);
  });

  test('is removed from storage at launch', () => {
    const { services, main } = killDuringAnswer();
    expect(main.getAllKeys()).toContain('pendingBatch');

    launchStore(services);

    expect(main.getAllKeys()).not.toContain('pendingBatch');
  });

  test('gives no notice', () => {
    const { services } = killDuringAnswer();

    expect(launchStore(services).getStatus().loadNotice).toBeNull();
  });
});

test('a truncated pending batch is ignored', () => {
  const { services, store, main } = setUpStore();
  store.answerCard('card1');
  main.set('pendingBatch', '{"progress/card1":nu');

  expect(launchStore(services).getUserData()).toEqual(store.getUserData());
});

describe('an answer whose write failed', () => {
  function answerWithoutSaving() {
    const { services, store, main } = setUpStore();
    const failures = injectWriteFailures({ main });
    store.answerCard('card1');
    failures.stopFailures();
    return { services, store };
  }

  test('stays in memory', () => {
    expect(answerWithoutSaving().store.getUserData().progress.card1.seen).toBe(1);
  });

  test.each([
    ['with the next change', (store) => store.dispatch(toggleBookmark('card2'))],
    ['on Retry', (store) => store.dispatch(saveRetryRequested())],
    ['on a lifecycle event', (store) => store.moveToBackground()],
  ])('is saved %s', (_trigger, triggerRetry) => {
    const { services, store } = answerWithoutSaving();

    triggerRetry(store);

    expect(launchStore(services).getUserData().progress.card1.seen).toBe(1);
  });
});

describe('the entitlement', () => {
  function purchaseWithFailingInstance(instanceName: string) {
    const { services, store } = setUpStore();
    const failures = injectWriteFailures({ [instanceName]: services.storage[instanceName] });
    store.answerCard('card1');
    services.purchases.updateState({ ownsLifetime: true });
    store.refreshEntitlement();
    return { services, store, failures };
  }

  test('grants access although it cannot be saved', () => {
    const { store } = purchaseWithFailingInstance('entitlement');

    expect(store.getEntitlement().premium).toBe(true);
  });

  test('is reported as unsaved after a failed write', () => {
    const { store } = purchaseWithFailingInstance('entitlement');

    expect(store.getStatus().hasUnsavedChanges).toBe(true);
  });

  test('is saved by a retry', () => {
    const { services, store, failures } = purchaseWithFailingInstance('entitlement');
    failures.stopFailures();

    store.dispatch(saveRetryRequested());

    expect(launchStore(services).getEntitlement().premium).toBe(true);
  });

  test('does not block the saving of answers while it is unsaved', () => {
    const { services, store } = purchaseWithFailingInstance('entitlement');

    store.answerCard('card2');

    expect(launchStore(services).getUserData().progress.card2.seen).toBe(1);
  });

  test('is saved while the main storage fails', () => {
    const { services } = purchaseWithFailingInstance('main');

    expect(launchStore(services).getEntitlement().premium).toBe(true);
  });

  test('is replaced by the next store result when its saved value is invalid', () => {
    const { services, entitlement } = setUpStore();
    services.purchases.updateState({ ownsLifetime: true });
    entitlement.set('entitlement', '{"premium":tr');

    launchStore(services).refreshEntitlement();

    expect(launchStore(services).getEntitlement().premium).toBe(true);
  });
});
