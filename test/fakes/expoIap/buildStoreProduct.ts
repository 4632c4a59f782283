import type { ProductOrSubscription, SubscriptionOffer } from 'expo-iap';
import { Platform } from 'react-native';

export const LIFETIME_ID = 'premium_lifetime';
export const MONTHLY_ID = 'premium_monthly';

const COMMON_FIELDS = { title: 'Premium', description: 'Premium', currency: 'EUR' };
const LIFETIME = {
  ...COMMON_FIELDS,
  id: LIFETIME_ID,
  type: 'in-app',
  displayPrice: '44,99 €',
} as const;
const MONTHLY = {
  ...COMMON_FIELDS,
  id: MONTHLY_ID,
  type: 'subs',
  displayPrice: '10,99 €',
} as const;

export function buildStoreProduct(productId: string): ProductOrSubscription {
  return Platform.OS === 'ios' ? buildIosProduct(productId) : buildAndroidProduct(productId);
}

/** Returns what Android lists for a product id that the store does not have. */
export function buildAndroidPlaceholder(productId: string): ProductOrSubscription {
  return {
    ...COMMON_FIELDS,
    id: productId,
    type: 'in-app',
    displayPrice: '',
    platform: 'android',
    nameAndroid: '',
    productStatusAndroid: 'not-found',
  };
}

function buildIosProduct(productId: string): ProductOrSubscription {
  const iosFields = {
    platform: 'ios',
    displayNameIOS: 'Premium',
    isFamilyShareableIOS: false,
    jsonRepresentationIOS: '{}',
  } as const;
  return productId === LIFETIME_ID
    ? { ...LIFETIME, ...iosFields, typeIOS: 'non-consumable' }
    : {
        ...MONTHLY,
        ...iosFields,
        typeIOS: 'auto-renewable-subscription',
        introductoryPricePaymentModeIOS: 'empty',
      };
}

function buildAndroidProduct(productId: string): ProductOrSubscription {
  const androidFields = {
    platform: 'android',
    nameAndroid: 'Premium',
    productStatusAndroid: 'ok',
  } as const;
  if (productId === LIFETIME_ID) {
    return { ...LIFETIME, ...androidFields };
  }
  const subscriptionOffers = [
    buildAndroidOffer('discount', [1.99, 10.99]),
    buildAndroidOffer('base-plan', [10.99]),
  ];
  return { ...MONTHLY, ...androidFields, displayPrice: '1,99 €', subscriptionOffers };
}

function buildAndroidOffer(id: string, phasePrices: [number, ...number[]]): SubscriptionOffer {
  const pricingPhaseList = phasePrices.map((price, index) => {
    const isLastPhase = index === phasePrices.length - 1;
    return {
      billingCycleCount: isLastPhase ? 0 : 1,
      billingPeriod: 'P1M',
      formattedPrice: formatPrice(price),
      priceAmountMicros: String(Math.round(price * 1_000_000)),
      priceCurrencyCode: 'EUR',
      recurrenceMode: isLastPhase ? 1 : 2,
    };
  });
  const [price] = phasePrices;
  return {
    id,
    type: 'introductory',
    price,
    displayPrice: formatPrice(price),
    offerTokenAndroid: `${id}-token`,
    pricingPhasesAndroid: { pricingPhaseList },
  };
}

function formatPrice(price: number): string {
  return `${price.toFixed(2).replace('.', ',')} €`;
}
