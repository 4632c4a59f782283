import { ErrorCode, requestPurchase, type ExpoPurchaseError, type Purchase } from 'expo-iap';
import { Platform } from 'react-native';
import { applyTimeout } from './applyTimeout';
import type { Offer } from './fetchOffers';

/** Starts when `requestPurchase` resolves empty, so that a lost event cannot block purchases. */
const OUTCOME_EVENT_TIMEOUT_MS = 5 * 60_000;

interface OpenRequest {
  productId: string;
  resolve: (purchase: Purchase) => void;
  reject: (error: ExpoPurchaseError) => void;
}

export interface PaymentSheet {
  /** Shows the store's sheet and settles with the first outcome, from the promise or an event. */
  requestPayment: (offer: Offer) => Promise<Purchase>;
  handlePurchaseEvent: (purchase: Purchase) => void;
  handleErrorEvent: (error: ExpoPurchaseError) => void;
}

export function createPaymentSheet(): PaymentSheet {
  let openRequest: OpenRequest | null = null;

  async function requestPayment({ product, requestProps }: Offer): Promise<Purchase> {
    const eventOutcome = new Promise<Purchase>((resolve, reject) => {
      openRequest = { productId: product.id, resolve, reject };
    });
    try {
      const result = await Promise.race([eventOutcome, requestPurchase(requestProps)]);
      const purchase = [result].flat().find((candidate) => candidate?.productId === product.id);
      return purchase ?? (await applyTimeout(eventOutcome, OUTCOME_EVENT_TIMEOUT_MS));
    } finally {
      openRequest = null;
    }
  }

  function handlePurchaseEvent(purchase: Purchase): void {
    if (openRequest?.productId === purchase.productId) {
      openRequest.resolve(purchase);
    }
  }

  function handleErrorEvent(error: ExpoPurchaseError): void {
    if (openRequest !== null && isPaymentError(error, openRequest.productId)) {
      openRequest.reject(error);
    }
  }

  return { requestPayment, handlePurchaseEvent, handleErrorEvent };
}

/** iOS also emits the errors of concurrent queries. Android can omit `productId`. */
function isPaymentError(error: ExpoPurchaseError, productId: string): boolean {
  if (error.code === ErrorCode.QueryProduct) {
    return false;
  }
  return error.productId ? error.productId === productId : Platform.OS === 'android';
}
