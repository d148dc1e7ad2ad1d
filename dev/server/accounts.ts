import { webCryptoStandIn } from '@/dev/stand-ins/crypto';
import { type ApiClient, createApiClient } from '@/services/api-client';
import {
  confirmVerification,
  getConfig,
  type Session,
  signUp,
  type SignUpRequest,
  startVerification,
} from '@/types/generated';

import type { DevApi } from './dev-api';

/** A signed-in user who acts through the API. */
export interface Account extends Session {
  client: ApiClient;
}

export interface VerifiedAccount extends Account {
  phoneE164: string;
  phoneHash: string;
}

export function createClient({ baseUrl }: DevApi, token: string | null = null): ApiClient {
  return createApiClient({
    baseUrl,
    network: { isOnline: () => true },
    getToken: async () => token,
    onUnauthorized: () => undefined,
  });
}

export async function createAccount(server: DevApi, body: SignUpRequest): Promise<Account> {
  const { data: session } = await signUp({ client: createClient(server), body });
  return { ...session, client: createClient(server, session.token) };
}

export async function verifyAccount(
  server: DevApi,
  account: Account,
  phoneE164: string,
): Promise<VerifiedAccount> {
  const { client } = account;
  await startVerification({ client, body: { phoneE164 } });
  const code = await server.readVerificationCode(phoneE164);
  const { data: user } = await confirmVerification({ client, body: { code } });
  return { ...account, user, phoneE164, phoneHash: await hashPhoneNumber(server, phoneE164) };
}

export async function hashPhoneNumber(server: DevApi, phoneE164: string): Promise<string> {
  const { data } = await getConfig({ client: createClient(server) });
  return webCryptoStandIn.computeSha256(phoneE164 + data.phoneHashSalt);
}
