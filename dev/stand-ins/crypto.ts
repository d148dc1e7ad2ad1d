import type { CryptoGateway } from '@/types/gateways';
import { encodeHex } from '@/utils/hex';

export const webCryptoStandIn: CryptoGateway = {
  computeSha256: async (text) =>
    encodeHex(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text))),
  createUuid: () => crypto.randomUUID(),
};
