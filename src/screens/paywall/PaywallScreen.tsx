import { useState, type ReactNode } from 'react';

import type { ProductKind } from '../../core/entitlement/types';
import { selectEntitlement } from '../../state/entitlement/entitlementSlice';
import type { Product } from '../../state/entitlement/purchaseThunks';
import { useAppSelector } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { PageTitle } from '../../ui/layout/Headings';
import { Screen } from '../../ui/layout/Screen';
import { ScreenFooter } from '../../ui/layout/ScreenBars';
import { ScreenBody, ScrollIntoView } from '../../ui/layout/ScreenBody';
import { Notice } from '../../ui/Notice';
import { Column } from '../../ui/Stack';
import { TextButton } from '../../ui/TextButton';
import { useAppNavigation, type ScreenProps } from '../navigation';
import { BackHeader } from '../shared/BackHeader';
import { PremiumBenefits } from './PremiumBenefits';
import { formatPrice, ProductOption } from './ProductOption';
import { ProductPlaceholders } from './ProductPlaceholders';
import { PurchaseTerms } from './PurchaseTerms';
import { STORE_MESSAGES, type StoreMessage } from './storeMessages';
import { useCloseOnUnlock } from './useCloseOnUnlock';
import { useProducts, type ProductsState } from './useProducts';
import { useStoreActions } from './useStoreActions';

function listOfferedProducts(productsState: ProductsState, isUpgrade: boolean): Product[] {
  if (productsState.status !== 'loaded') return [];
  return productsState.products.filter(({ kind }) => !isUpgrade || kind === 'lifetime');
}

/** Returns the reason why no product is offered. */
function getProductsMessage({ status }: ProductsState): StoreMessage | null {
  if (status === 'loading') return null;
  return STORE_MESSAGES[status === 'loaded' ? 'unavailable' : status];
}

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactNode {
  const navigation = useAppNavigation();
  const entitlement = useAppSelector(selectEntitlement);
  const [isUpgrade] = useState(entitlement.premium);
  const [preferredKind, setPreferredKind] = useState<ProductKind>('lifetime');
  const [productsState, reloadProducts] = useProducts();
  const { runningAction, message, startPurchase, startRestore, clearMessage } = useStoreActions();
  useCloseOnUnlock(
    isUpgrade ? entitlement.kind === 'lifetime' : entitlement.premium,
    route.params.target,
  );

  const products = listOfferedProducts(productsState, isUpgrade);
  const selectedProduct = products.find(({ kind }) => kind === preferredKind) ?? products[0];
  const notice = message ?? (selectedProduct ? null : getProductsMessage(productsState));
  const isLoading = productsState.status === 'loading';

  async function handlePurchase(product: Product): Promise<void> {
    const status = await startPurchase(product.id);
    if (status === 'cancelled' && navigation.isFocused()) navigation.goBack();
  }

  function handleRetry(): void {
    clearMessage();
    reloadProducts();
  }

  return (
    <Screen>
      <BackHeader isModal>
        <TextButton
          label={runningAction === 'restore' ? 'Restoring…' : 'Restore purchases'}
          isDisabled={runningAction !== null}
          onPress={() => void startRestore()}
        />
      </BackHeader>
      <ScreenBody>
        <PageTitle title={isUpgrade ? 'Keep Premium for good' : 'Walk in ready for every domain'} />
        <PremiumBenefits />
        <Column gap="sm" role="radiogroup" aria-label="Premium options">
          {isLoading && <ProductPlaceholders />}
          {products.map((product) => (
            <ProductOption
              key={product.id}
              product={product}
              isSelected={product === selectedProduct}
              onSelect={() => setPreferredKind(product.kind)}
            />
          ))}
        </Column>
        {notice && (
          <ScrollIntoView>
            <Notice {...notice} />
          </ScrollIntoView>
        )}
        <PurchaseTerms isUpgrade={isUpgrade} />
      </ScreenBody>
      <ScreenFooter>
        {selectedProduct ? (
          <Button
            label={`${selectedProduct.kind === 'monthly' ? 'Subscribe' : 'Unlock'} for ${formatPrice(selectedProduct)}`}
            isBusy={runningAction === 'purchase'}
            isDisabled={runningAction === 'restore'}
            onPress={() => void handlePurchase(selectedProduct)}
          />
        ) : (
          <Button
            label={isLoading ? 'Loading prices' : 'Try again'}
            isBusy={isLoading}
            onPress={handleRetry}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
