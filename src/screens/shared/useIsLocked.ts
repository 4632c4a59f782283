import { canAccess } from '../../core/access';
import { selectIsPremium } from '../../state/entitlement/entitlementSlice';
import { useAppSelector } from '../../state/hooks';

export function useIsLocked(content: { isPreview: boolean }): boolean {
  return !canAccess(content, useAppSelector(selectIsPremium));
}
