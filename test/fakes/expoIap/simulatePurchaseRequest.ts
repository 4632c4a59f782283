import {
  createPurchaseError,
  ErrorCode,
  type ExpoPurchaseError,
  type RequestPurchaseProps,
  type RequestPurchaseResult,
} from 'expo-iap';
import { Platform } from 'react-native';
import type { FakeAppStore } from './FakeAppStore';
import { buildPurchase, isCurrent, type FakeTransaction } from './transactions';

export async function simulatePurchaseRequest(
  store: FakeAppStore,
  props: RequestPurchaseProps,
): Promise<RequestPurchaseResult> {
  const payment = processPayment(store, readProductId(props));
  if (store.outcomeChannel !== 'promise') {
    payment.then(
      (transaction) => store.emitPurchase(transaction),
      (error: ExpoPurchaseError) => store.emitError(error),
    );
  }
  if (store.outcomeChannel === 'event') {
    return Platform.OS === 'ios' && props.type === 'in-app' ? null : [];
  }
  const purchase = buildPurchase(await payment);
  return Platform.OS === 'ios' ? purchase : [purchase];
}

export async function waitForSheet({ sheetDurationMs }: FakeAppStore): Promise<void> {
  if (sheetDurationMs > 0) {
    await new Promise((resolve) => setTimeout(resolve, sheetDurationMs));
  }
}

function readProductId(props: RequestPurchaseProps): string {
  const { apple, google } = props.request;
  const productId = Platform.OS === 'ios' ? apple?.sku : google?.skus[0];
  const lacksOfferToken =
    Platform.OS === 'android' &&
    props.type === 'subs' &&
    !props.request.google?.subscriptionOffers?.length;
  if (productId === undefined || lacksOfferToken) {
    throw createPurchaseError({ code: ErrorCode.DeveloperError });
  }
  return productId;
}

async function processPayment(store: FakeAppStore, productId: string): Promise<FakeTransaction> {
  if (store.transactions.filter(isCurrent).some((owned) => owned.productId === productId)) {
    throw createPaymentError(ErrorCode.AlreadyOwned, productId);
  }

  await waitForSheet(store);
  if (typeof store.paymentOutcome === 'object') {
    throw createPaymentError(store.paymentOutcome.errorCode, productId);
  }
  const isPending = store.paymentOutcome === 'pending';
  const transaction = store.addTransaction(productId, { isPending });
  if (isPending && Platform.OS === 'ios') {
    throw createPaymentError(ErrorCode.DeferredPayment, productId);
  }
  return transaction;
}

function createPaymentError(code: ErrorCode | undefined, productId: string): ExpoPurchaseError {
  return createPurchaseError(Platform.OS === 'ios' ? { code, productId } : { code });
}
