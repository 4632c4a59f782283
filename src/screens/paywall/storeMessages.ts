import type { NoticeProps } from '../../ui/Notice';

/** `toastTitle` fits the single line of a toast. The full `message` is shown inline as well. */
export interface StoreMessage extends NoticeProps {
  toastTitle: string;
}

export const STORE_MESSAGES = {
  unavailable: {
    tone: 'error',
    icon: 'wifi-off',
    toastTitle: 'Store unavailable',
    message: 'Store unavailable — try again online',
  },
  paymentsDisabled: {
    tone: 'error',
    icon: 'credit-card-off-outline',
    toastTitle: 'Purchases are turned off',
    message: 'This device cannot make purchases. Check its store account and restrictions.',
  },
  failed: {
    tone: 'error',
    icon: 'alert-circle-outline',
    toastTitle: 'Purchase failed',
    message: 'The purchase did not go through. Please try again.',
  },
  pending: {
    tone: 'warning',
    icon: 'clock-outline',
    toastTitle: 'Purchase pending',
    message:
      'Your purchase is waiting for approval. Premium unlocks as soon as the store confirms it.',
  },
  restored: {
    tone: 'success',
    icon: 'check-circle',
    toastTitle: 'Premium restored',
    message: 'Premium restored',
  },
  nothingToRestore: {
    tone: 'warning',
    icon: 'information-outline',
    toastTitle: 'No purchases found',
    message: 'No purchases found',
  },
  restoreFailed: {
    tone: 'error',
    icon: 'alert-circle-outline',
    toastTitle: 'Restore failed',
    message: 'The store could not check your purchases. Please try again.',
  },
} satisfies Record<string, StoreMessage>;
