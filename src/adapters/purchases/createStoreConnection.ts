import {
  createPurchaseError,
  ErrorCode,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  type ExpoPurchaseError,
  type Purchase,
} from 'expo-iap';
import { STORE_QUERY_TIMEOUT_MS } from '../../services/PurchaseService';
import { applyTimeout } from './applyTimeout';

interface StoreEventHandlers {
  onPurchase: (purchase: Purchase) => void;
  onError: (error: ExpoPurchaseError) => void;
}

export interface StoreConnection {
  /** Connects if necessary and runs `query`, both under one timeout. */
  runQuery: <Result>(query: () => Promise<Result>) => Promise<Result>;
}

/** Returns a connection that opens on the first query and reopens after a failed one. */
export function createStoreConnection({
  onPurchase,
  onError,
}: StoreEventHandlers): StoreConnection {
  let hasListeners = false;
  let connectionPromise: Promise<void> | null = null;

  async function openConnection(): Promise<void> {
    // initConnection emits the unfinished transactions, so the listeners must already exist.
    if (!hasListeners) {
      purchaseUpdatedListener(onPurchase);
      purchaseErrorListener(onError);
      hasListeners = true;
    }
    // iOS resolves to false when the device cannot make payments. Android only rejects.
    if (!(await initConnection())) {
      throw createPurchaseError({
        code: ErrorCode.IapNotAvailable,
        message: 'initConnection resolved to false',
      });
    }
  }

  async function runQuery<Result>(query: () => Promise<Result>): Promise<Result> {
    connectionPromise ??= openConnection();
    try {
      return await applyTimeout(connectionPromise.then(query), STORE_QUERY_TIMEOUT_MS);
    } catch (error) {
      connectionPromise = null;
      throw error;
    }
  }

  return { runQuery };
}
