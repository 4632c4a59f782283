import { useState } from 'react';

import {
  purchaseProduct,
  restorePurchases,
  type PurchaseStatus,
} from '../../state/entitlement/purchaseThunks';
import { showToast } from '../../state/feedback';
import { useAppDispatch } from '../../state/hooks';
import { STORE_MESSAGES, type StoreMessage } from './storeMessages';

interface StoreActions {
  runningAction: 'purchase' | 'restore' | null;
  /** The outcome of the last action, when the user has to read it. */
  message: StoreMessage | null;
  startPurchase: (productId: string) => Promise<PurchaseStatus>;
  startRestore: () => Promise<void>;
  clearMessage: () => void;
}

export function useStoreActions(): StoreActions {
  const dispatch = useAppDispatch();
  const [runningAction, setRunningAction] = useState<StoreActions['runningAction']>(null);
  const [message, setMessage] = useState<StoreMessage | null>(null);

  function clearMessage(): void {
    setMessage(null);
  }

  function showMessage(name: keyof typeof STORE_MESSAGES): void {
    const { tone, toastTitle } = STORE_MESSAGES[name];
    setMessage(STORE_MESSAGES[name]);
    dispatch(showToast(tone === 'warning' ? 'info' : tone, toastTitle));
  }

  async function startPurchase(productId: string): Promise<PurchaseStatus> {
    clearMessage();
    setRunningAction('purchase');
    const status = await dispatch(purchaseProduct(productId));
    setRunningAction(null);
    if (status === 'purchased') dispatch(showToast('success', 'Premium unlocked'));
    else if (status !== 'cancelled') showMessage(status);
    return status;
  }

  async function startRestore(): Promise<void> {
    clearMessage();
    setRunningAction('restore');
    const status = await dispatch(restorePurchases());
    setRunningAction(null);
    if (status !== 'cancelled') showMessage(status === 'failed' ? 'restoreFailed' : status);
  }

  return { runningAction, message, startPurchase, startRestore, clearMessage };
}
