import { cryptoGateway } from './crypto';

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digest: (algorithm: string, data: BufferSource) =>
    globalThis.crypto.subtle.digest(algorithm, data),
}));

describe('cryptoGateway', () => {
  it('returns the SHA-256 test vector of FIPS 180 in lowercase hexadecimal', async () => {
    expect(await cryptoGateway.computeSha256('abc')).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });
});
