import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { CryptoGateway } from '@/types/gateways';
import { encodeHex } from '@/utils/hex';

const textEncoder = new TextEncoder();

export const cryptoGateway: CryptoGateway = {
  // `digest` is a synchronous native call; `digestStringAsync` switches threads for every hash.
  computeSha256: async (text) =>
    encodeHex(await digest(CryptoDigestAlgorithm.SHA256, textEncoder.encode(text))),
  createUuid: randomUUID,
};
