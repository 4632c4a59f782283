import { createPurchaseError, ErrorCode } from 'expo-iap';

/** Rejects with 'service-timeout' after `timeoutMs`. Does not cancel `operation`. */
export function applyTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      const message = `Store operation exceeded timeoutMs ${timeoutMs}`;
      reject(createPurchaseError({ code: ErrorCode.ServiceTimeout, message }));
    }, timeoutMs);
    operation.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
