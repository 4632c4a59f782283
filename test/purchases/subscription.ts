import { millisecondsInDay } from 'date-fns/constants';

import { toTimestamp } from '../../src/core/time';
import { START_TIME_MS } from '../builders/userData';
import { createTestServices } from '../createTestServices';
import { renderApp } from '../renderApp';
import { suspendApp, type RenderedApp } from '../renderedApp';

export const SUBSCRIPTION_EXPIRY_MS = START_TIME_MS + 10 * millisecondsInDay;

/** Launches the app with a monthly subscription that expires at SUBSCRIPTION_EXPIRY_MS. */
export function renderSubscriberApp(options: Parameters<typeof renderApp>[0] = {}) {
  const services = createTestServices();
  services.purchases.updateState({ monthlyExpiresAt: toTimestamp(SUBSCRIPTION_EXPIRY_MS) });
  return renderApp({ ...options, services });
}

/** Makes the store confirm, at the next foreground event, that the subscription has ended. */
export async function endSubscription(app: RenderedApp) {
  app.services.purchases.updateState({ monthlyExpiresAt: null });
  await suspendApp(app, 0);
}
