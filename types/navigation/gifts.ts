import type { CounterpartIdentity, ReceptionDesk } from '@/types/gifts';

export type GiftsParamList = {
  GiftStats: { year?: number } | undefined;
  Counterpart: CounterpartIdentity;
  ReceptionSetup: undefined;
  Reception: ReceptionDesk;
  GiftSearch: undefined;
  GiftImport: undefined;
};
