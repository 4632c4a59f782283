import type { FakeStoreState } from '../../dev/fakes/createFakePurchaseService';
import { pressTab } from '../support/userActions';
import type { ScreenState, ScreenStates } from './ScreenState';

const SUBSCRIPTION = { monthlyExpiresAt: '2027-04-10T12:00:00.000Z' };

function defineStoreState(
  storeState: Partial<FakeStoreState>,
  ...buttonNames: (string | RegExp)[]
): ScreenState {
  return { storeState, navigate: (page) => pressTab(page, 'Settings', ...buttonNames) };
}

export const STORE_STATES: ScreenStates = {
  paywall: { ...defineStoreState({}, 'See Premium'), isMain: true },
  'paywall-loading': { ...defineStoreState({}, 'See Premium'), fault: 'storeUnresponsive' },
  'paywall-offline': defineStoreState({ isOnline: false }, 'See Premium'),
  'paywall-payments-disabled': defineStoreState({ nextOutcome: 'paymentsDisabled' }, 'See Premium'),
  'paywall-pending': defineStoreState({ nextOutcome: 'pending' }, 'See Premium', /^Unlock for/),
  'paywall-failed': defineStoreState({ nextOutcome: 'failure' }, 'See Premium', /^Unlock for/),
  'paywall-upgrade': defineStoreState(SUBSCRIPTION, 'Upgrade to lifetime'),
  'settings-monthly': defineStoreState(SUBSCRIPTION),
  'settings-lifetime': defineStoreState({ ownsLifetime: true }),
  'settings-nothing-to-restore': defineStoreState({}, 'Restore purchases'),
};
