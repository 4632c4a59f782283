import { millisecondsInDay } from 'date-fns/constants';
import type { ErrorCode, ExpoPurchaseError, Purchase } from 'expo-iap';
import { MONTHLY_ID } from './buildStoreProduct';
import { buildPurchase, type FakeTransaction } from './transactions';

/** The store and device state behind the fake expo-iap API. Tests assign its fields directly. */
export class FakeAppStore {
  isConnected: boolean | null = true;
  missingProductIds: string[] = [];
  /** Time until the payment sheet or the sign-in sheet closes. */
  sheetDurationMs = 0;
  paymentOutcome: 'approved' | 'pending' | { errorCode: ErrorCode | undefined } = 'approved';
  /** How `requestPurchase` reports its outcome. With 'event', it resolves empty at once. */
  outcomeChannel: 'promise' | 'event' | 'both' = 'both';

  readonly transactions: FakeTransaction[] = [];
  purchaseListeners: ((purchase: Purchase) => void)[] = [];
  errorListeners: ((error: ExpoPurchaseError) => void)[] = [];

  /** Records an unfinished purchase made now, without an event. A subscription lasts 30 days. */
  addTransaction(productId: string, overrides: Partial<FakeTransaction> = {}): FakeTransaction {
    const transaction: FakeTransaction = {
      id: String(this.transactions.length + 1),
      productId,
      purchasedAtMs: Date.now(),
      expiresAtMs: productId === MONTHLY_ID ? Date.now() + 30 * millisecondsInDay : null,
      billingGraceEndsAtMs: null,
      refundedAtMs: null,
      isPending: false,
      isFinished: false,
      ...overrides,
    };
    this.transactions.push(transaction);
    return transaction;
  }

  approvePendingTransactions(): void {
    for (const transaction of this.transactions.filter(({ isPending }) => isPending)) {
      transaction.isPending = false;
      this.emitPurchase(transaction);
    }
  }

  emitPurchase(transaction: FakeTransaction): void {
    this.purchaseListeners.forEach((listener) => listener(buildPurchase(transaction)));
  }

  emitError(error: ExpoPurchaseError): void {
    this.errorListeners.forEach((listener) => listener(error));
  }

  /** Simulates the end of the app's process. */
  removeAllListeners(): void {
    this.purchaseListeners = [];
    this.errorListeners = [];
  }
}
