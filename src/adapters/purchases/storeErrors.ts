import { ErrorCode } from 'expo-iap';
import type { PurchaseResult } from '../../services/PurchaseService';

type ErrorStatus = Exclude<PurchaseResult['status'], 'purchased'>;

const STATUS_BY_ERROR_CODE = new Map<unknown, ErrorStatus>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.Pending, 'pending'],
  [ErrorCode.BillingUnavailable, 'paymentsDisabled'],
  [ErrorCode.IapNotAvailable, 'paymentsDisabled'],
  [ErrorCode.ConnectionClosed, 'unavailable'],
  [ErrorCode.InitConnection, 'unavailable'],
  [ErrorCode.NetworkError, 'unavailable'],
  [ErrorCode.NotPrepared, 'unavailable'],
  [ErrorCode.QueryProduct, 'unavailable'],
  [ErrorCode.RemoteError, 'unavailable'],
  [ErrorCode.ServiceDisconnected, 'unavailable'],
  [ErrorCode.ServiceError, 'unavailable'],
  [ErrorCode.ServiceTimeout, 'unavailable'],
]);

/** Returns 'failed' when `error.code` is missing or has no status of its own. */
export function getErrorStatus(error: unknown): ErrorStatus {
  return STATUS_BY_ERROR_CODE.get(getErrorCode(error)) ?? 'failed';
}

export function isAlreadyOwnedError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === ErrorCode.AlreadyOwned || code === ErrorCode.DuplicatePurchase;
}

function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}
