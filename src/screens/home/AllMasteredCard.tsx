import { useState, type ReactNode } from 'react';

import { selectIsPremium } from '../../state/entitlement/entitlementSlice';
import { useAppSelector } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { TextButton } from '../../ui/TextButton';
import { useAppNavigation } from '../navigation';
import { SessionSetupSheet } from '../study/SessionSetupSheet';
import { SuggestionFrame } from './SuggestionFrame';

export function AllMasteredCard({ isFeatured }: { isFeatured: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const isPremium = useAppSelector(selectIsPremium);
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  return (
    <SuggestionFrame
      isFeatured={isFeatured}
      title={isPremium ? 'Everything is mastered' : 'All free items mastered'}
      description={
        isPremium
          ? 'Review keeps it fresh until exam day'
          : 'Keep them fresh, or unlock the rest of the bank'
      }
      icon="trophy-outline"
    >
      <Button
        variant={isFeatured ? 'featured' : 'secondary'}
        icon="refresh"
        label="Review"
        onPress={() => setIsSetupOpen(true)}
      />
      {!isPremium && (
        <TextButton
          color={isFeatured ? 'featuredAccent' : 'primary'}
          label="See Premium"
          onPress={() => navigation.navigate('Paywall', {})}
        />
      )}
      {isSetupOpen && (
        <SessionSetupSheet
          mode="review"
          initialDomainFilter="all"
          onDismiss={() => setIsSetupOpen(false)}
        />
      )}
    </SuggestionFrame>
  );
}
