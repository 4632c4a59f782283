import { AppState } from 'react-native';

import { appStateLifecycleService } from './appStateLifecycleService';

function subscribeListener() {
  const subscription = { remove: jest.fn() };
  const addListenerSpy = jest.spyOn(AppState, 'addEventListener').mockReturnValue(subscription);
  const listener = jest.fn();
  const unsubscribe = appStateLifecycleService.subscribeToForeground(listener);
  const [, emitChange] = addListenerSpy.mock.calls.findLast(
    ([eventName]) => eventName === 'change',
  );
  return { listener, emitChange, unsubscribe, subscription };
}

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('reports the app state %s as isForeground %s', (appState, isForeground) => {
  const { listener, emitChange } = subscribeListener();

  emitChange(appState);

  expect(listener.mock.calls).toEqual([[isForeground]]);
});

test('removes the subscription on unsubscribe', () => {
  const { unsubscribe, subscription } = subscribeListener();

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
