import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Product } from '../../state/entitlement/purchaseThunks';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { getOutlinedStyle } from '../../ui/theme/outlinedStyle';
import { useAppTheme } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';

const PRODUCT_TEXTS = {
  lifetime: { title: 'Lifetime', detail: 'Pay once, keep it' },
  monthly: { title: 'Monthly', detail: 'Renews until you cancel' },
};

interface ProductOptionProps {
  product: Product;
  isSelected: boolean;
  onSelect: () => void;
}

export function formatPrice({ kind, displayPrice }: Product): string {
  return kind === 'monthly' ? `${displayPrice} / month` : displayPrice;
}

export function ProductOption({ product, isSelected, onSelect }: ProductOptionProps): ReactNode {
  const { palette } = useAppTheme();
  const { title, detail } = PRODUCT_TEXTS[product.kind];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${title}, ${formatPrice(product)}, ${detail}`}
      onPress={onSelect}
      style={[styles.option, getOutlinedStyle(palette, isSelected ? 'primary' : undefined)]}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : 'secondaryText'}
      />
      <Column isFlexible>
        <Row canWrap justify="space-between">
          <AppText variant="heading">{title}</AppText>
          <AppText variant="heading">{formatPrice(product)}</AppText>
        </Row>
        <AppText variant="secondary" color="secondaryText">
          {detail}
        </AppText>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
