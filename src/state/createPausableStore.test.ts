import { buildContentPack } from '../../test/builders/content';
import { createTestServices } from '../../test/createTestServices';
import { createContentIndex } from '../core/content/contentIndex';
import { createAppStore } from './createAppStore';
import { createPausableStore } from './createPausableStore';
import { connectServices } from './lifecycle';
import { settingsChanged } from './settings';

const ANY_CHANGE = settingsChanged({ theme: 'dark' });

function subscribeToStore({ isActive = true } = {}) {
  const services = createTestServices();
  const store = createAppStore({
    ...services,
    contentIndex: createContentIndex(buildContentPack()),
  });
  const pausableStore = createPausableStore(store, () => isActive);
  const listener = jest.fn();
  const unsubscribe = pausableStore.subscribe(listener);
  return { services, store, pausableStore, listener, unsubscribe };
}

test('notifies of a change', () => {
  const { store, listener } = subscribeToStore();

  store.dispatch(ANY_CHANGE);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('skips a change while paused', () => {
  const { store, pausableStore, listener } = subscribeToStore();
  pausableStore.pause();

  store.dispatch(ANY_CHANGE);

  expect(listener).not.toHaveBeenCalled();
});

test('skips a change while `isActive` returns false', () => {
  const { store, listener } = subscribeToStore({ isActive: false });

  store.dispatch(ANY_CHANGE);

  expect(listener).not.toHaveBeenCalled();
});

test('notifies on resume', () => {
  const { pausableStore, listener } = subscribeToStore();
  pausableStore.pause();

  pausableStore.resume();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('notifies of a change of `premium` while paused', async () => {
  const { services, store, pausableStore, listener } = subscribeToStore();
  pausableStore.pause();
  services.purchases.updateState({ ownsLifetime: true });

  store.dispatch(connectServices());
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('does not notify a removed listener on resume', () => {
  const { pausableStore, listener, unsubscribe } = subscribeToStore();
  unsubscribe();

  pausableStore.resume();

  expect(listener).not.toHaveBeenCalled();
});
