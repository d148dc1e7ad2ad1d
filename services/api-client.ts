import { type AxiosError, type AxiosResponse, isAxiosError, isCancel } from 'axios';

import type { NetworkGateway } from '@/types/gateways';
import { type Client, createClient } from '@/types/generated/client';

import { ApiError, createResponseError } from './api-error';

const REQUEST_TIMEOUT_MS = 20_000;

export type ApiClient = Client;

interface ApiClientOptions {
  baseUrl: string;
  network: Pick<NetworkGateway, 'isOnline'>;
  getToken: () => Promise<string | null>;
  /** Called when the server rejects the token that `getToken` currently returns. */
  onUnauthorized: () => void;
}

/** Creates the client that the generated functions take. A failed request throws `ApiError`. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const client = createClient({
    baseURL: options.baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    throwOnError: true,
  });

  async function getAuthorization(): Promise<string | undefined> {
    const token = await options.getToken();
    return token === null ? undefined : `Bearer ${token}`;
  }

  async function convertError({ config, message, response }: AxiosError): Promise<ApiError> {
    if (!response) return new ApiError({ code: 'network_unavailable', message });
    // A late 401 for an earlier session's token must not end the current session.
    if (response.status === 401 && config?.headers.Authorization === (await getAuthorization())) {
      options.onUnauthorized();
    }
    return createResponseError(response);
  }

  // Otherwise a slow mutation could write one account's data into the next account's cache.
  async function requireSameSession(response: AxiosResponse): Promise<AxiosResponse> {
    const sentAuthorization = response.config.headers.Authorization;
    const authorization = await getAuthorization();
    if (sentAuthorization && authorization && sentAuthorization !== authorization) {
      const message = 'the session changed before the response arrived';
      throw new ApiError({ code: 'unauthorized', status: 401, message });
    }
    return response;
  }

  client.instance.interceptors.request.use(async (request) => {
    if (!options.network.isOnline()) {
      throw new ApiError({ code: 'network_unavailable', message: 'the device is offline' });
    }
    request.headers.Authorization = await getAuthorization();
    return request;
  });
  client.instance.interceptors.response.use(requireSameSession, async (error: unknown) => {
    throw !isCancel(error) && isAxiosError(error) ? await convertError(error) : error;
  });
  return client;
}
