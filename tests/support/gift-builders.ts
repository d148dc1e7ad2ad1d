import type { Gift, GiftContent } from '@/types/gifts';

export function buildGiftContent(overrides: Partial<GiftContent> = {}): GiftContent {
  return {
    direction: 'received',
    counterpartName: '김민수',
    amountKRW: 100_000,
    method: 'cash',
    date: '2024-05-18',
    category: 'wedding',
    ...overrides,
  };
}

export function buildGift(overrides: Partial<Gift> = {}): Gift {
  return { id: crypto.randomUUID(), version: 1, ...buildGiftContent(), ...overrides };
}

export function buildGifts(count: number, overrides: Partial<Gift> = {}): Gift[] {
  return Array.from({ length: count }, () => buildGift(overrides));
}
