import type { Language } from '@/types/generated';

export interface Variant {
  name: string;
  language: Language;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  /** The system font scale that font-scale.ts imitates. */
  fontScale?: number;
}

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const NARROW_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const WIDE_PHONE = { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } };

export const VARIANTS = (['en', 'ko'] as const).flatMap((language): Variant[] => [
  { name: `${language}-light`, language, colorScheme: 'light', ...REGULAR_PHONE },
  { name: `${language}-dark`, language, colorScheme: 'dark', ...REGULAR_PHONE },
  { name: `${language}-320`, language, colorScheme: 'light', ...NARROW_PHONE },
  { name: `${language}-430`, language, colorScheme: 'light', ...WIDE_PHONE },
  { name: `${language}-large`, language, colorScheme: 'light', fontScale: 2, ...REGULAR_PHONE },
]);
