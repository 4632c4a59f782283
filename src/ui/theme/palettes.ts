import type { DomainId } from '../../core/content/types';

/** A color that has a matching `<tone>Container` fill. */
export type Tone = 'primary' | 'success' | 'error' | 'warning' | DomainId;

const FEATURED_COLORS = {
  featured: '#16235A',
  featuredTrack: '#36448A',
  featuredAccent: '#FFC94D',
  onFeatured: '#FFFFFF',
  onFeaturedSecondary: '#C3CDF5',
};

export const LIGHT_PALETTE = {
  background: '#F6F5F1',
  surface: '#FFFFFF',
  outline: '#E3E2DD',
  text: '#151B2C',
  secondaryText: '#5A6275',
  /** Text on a fill of any Tone. */
  onTone: '#FFFFFF',
  backdrop: 'rgba(14, 18, 32, 0.45)',
  ripple: 'rgba(21, 27, 44, 0.1)',
  primary: '#2547D0',
  primaryContainer: '#E7ECFD',
  success: '#11703F',
  successContainer: '#E2F5EA',
  error: '#B92B2B',
  errorContainer: '#FCE9E7',
  warning: '#8A5600',
  warningContainer: '#FDF0D5',
  D1: '#2563C9',
  D1Container: '#E7EEF9',
  D2: '#0B7580',
  D2Container: '#E4F0F1',
  D3: '#7A3FC7',
  D3Container: '#F0EAF9',
  D4: '#A8560A',
  D4Container: '#F8F0E9',
  D5: '#B52F7B',
  D5Container: '#F7E8F0',
  ...FEATURED_COLORS,
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  background: '#0E1220',
  surface: '#191F32',
  outline: '#2B3350',
  text: '#EEF1F8',
  secondaryText: '#A2ABC0',
  onTone: '#0E1220',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  ripple: 'rgba(140, 150, 180, 0.22)',
  primary: '#9DB2FF',
  primaryContainer: '#232F5C',
  success: '#6CD89C',
  successContainer: '#14352A',
  error: '#FF9A92',
  errorContainer: '#42202A',
  warning: '#F5C266',
  warningContainer: '#3A2F17',
  D1: '#84B4FF',
  D1Container: '#26314B',
  D2: '#56D0D9',
  D2Container: '#203446',
  D3: '#C3A1FF',
  D3Container: '#2D2F4B',
  D4: '#F5AF6B',
  D4Container: '#333039',
  D5: '#F994C9',
  D5Container: '#342D44',
  ...FEATURED_COLORS,
};
