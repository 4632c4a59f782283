import { useEffect, type ReactNode } from 'react';

import type { Entitlement } from '../../core/entitlement/types';
import { formatDate } from '../../core/format';
import { selectNowMs } from '../../state/clock';
import { selectEntitlement } from '../../state/entitlement/entitlementSlice';
import { openSubscriptionManagement } from '../../state/entitlement/purchaseThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { FeaturedCard } from '../../ui/FeaturedCard';
import { ListCard } from '../../ui/lists/ListCard';
import { ListRow } from '../../ui/lists/ListRow';
import { Notice } from '../../ui/Notice';
import { LIFETIME_UPGRADE_NOTE } from '../documents/legalTexts';
import { useAppNavigation } from '../navigation';
import { useStoreActions } from '../paywall/useStoreActions';

function describeEntitlement(
  { premium, kind, expiresAt, isExpiryEstimated }: Entitlement,
  nowMs: number,
): string {
  if (kind === null) return 'A preview of every section is open';
  if (expiresAt === null) return 'Everything is unlocked for good';
  if (!premium || Date.parse(expiresAt) < nowMs)
    return 'Go online so that the store can confirm your subscription';
  return isExpiryEstimated
    ? 'Everything is unlocked'
    : `Everything is unlocked. This period ends ${formatDate(new Date(expiresAt))}`;
}

export function PremiumSection(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { premium, kind, hasSubscription } = useAppSelector(selectEntitlement);
  const description = useAppSelector((state) =>
    describeEntitlement(selectEntitlement(state), selectNowMs(state)),
  );
  const { runningAction, message, startRestore, clearMessage } = useStoreActions();
  // The tab stays mounted, and a later purchase would contradict the outcome of a restore.
  useEffect(() => navigation.addListener('blur', clearMessage), [navigation, clearMessage]);
  return (
    <>
      <FeaturedCard
        overline="Your access"
        title={premium && kind ? `Premium, ${kind}` : 'Free preview'}
        description={description}
        icon={premium ? 'check-decagram' : 'lock-open-variant-outline'}
      >
        {kind !== 'lifetime' && (
          <Button
            variant="featured"
            label={premium ? 'Upgrade to lifetime' : 'See Premium'}
            onPress={() => navigation.navigate('Paywall', {})}
          />
        )}
      </FeaturedCard>
      <ListCard>
        {hasSubscription && (
          <ListRow
            icon="credit-card-outline"
            title="Manage subscription"
            onPress={() => void dispatch(openSubscriptionManagement())}
          />
        )}
        <ListRow
          icon="restore"
          title={runningAction ? 'Restoring…' : 'Restore purchases'}
          onPress={runningAction ? undefined : () => void startRestore()}
        />
      </ListCard>
      {message && <Notice {...message} />}
      {hasSubscription && <Notice message={LIFETIME_UPGRADE_NOTE} />}
    </>
  );
}
