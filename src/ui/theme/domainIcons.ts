import type { DomainId } from '../../core/content/types';
import type { IconName } from '../Icon';

export const DOMAIN_ICONS: Record<DomainId, IconName> = {
  D1: 'scale-balance',
  D2: 'clipboard-check-outline',
  D3: 'account-tie-outline',
  D4: 'sitemap-outline',
  D5: 'chart-bell-curve',
};
