import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { createStandInDevice } from '@/dev/stand-ins/device';
import { SAMPLE_IMAGE } from '@/dev/stand-ins/local-files';
import { getCurrentUser, uploadImage } from '@/types/generated';

import { createApiClient } from './api-client';
import { createUploadOptions, shareDownload } from './file-transfer';

let handleRequest: RequestListener;
const server = createServer((request, response) => handleRequest(request, response));

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

function setUpClient(listener: RequestListener) {
  handleRequest = listener;
  const device = createStandInDevice();
  const session = { token: 'first' };
  const onUnauthorized = jest.fn();
  const client = createApiClient({
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    network: device.gateways.network,
    getToken: async () => session.token,
    onUnauthorized,
  });
  return { client, device, session, onUnauthorized };
}

function respondWith(status: number, body = '', headers = {}): RequestListener {
  return (_request, response) => response.writeHead(status, headers).end(body);
}

describe('createApiClient', () => {
  it('throws the code, field, status and retry delay of an error response', async () => {
    const body = { code: 'code_limit_reached', message: 'limit', field: 'phoneE164' };
    const { client } = setUpClient(respondWith(429, JSON.stringify(body), { 'Retry-After': 90 }));

    await expect(getCurrentUser({ client })).rejects.toMatchObject({
      ...body,
      status: 429,
      retryAfterSeconds: 90,
    });
  });

  it('throws unexpected_response for the error page of a proxy', async () => {
    const { client } = setUpClient(respondWith(502, '<h1>Bad Gateway</h1>'));

    await expect(getCurrentUser({ client })).rejects.toMatchObject({ code: 'unexpected_response' });
  });

  it('throws network_unavailable when the connection breaks', async () => {
    const { client } = setUpClient((request) => request.destroy());

    await expect(getCurrentUser({ client })).rejects.toMatchObject({ code: 'network_unavailable' });
  });

  it('throws network_unavailable while the device is offline', async () => {
    const { client, device } = setUpClient(respondWith(200, '{}'));
    device.setState({ isOnline: false });

    await expect(getCurrentUser({ client })).rejects.toMatchObject({ code: 'network_unavailable' });
  });

  it.each([200, 401])(
    'discards a %i for an earlier session and keeps the current one',
    async (status) => {
      const { client, onUnauthorized, session } = setUpClient((_request, response) => {
        session.token = 'second';
        response.writeHead(status).end('{}');
      });

      await expect(getCurrentUser({ client })).rejects.toMatchObject({ status: 401 });
      expect(onUnauthorized).not.toHaveBeenCalled();
    },
  );
});

describe('shareDownload', () => {
  function download(listener: RequestListener) {
    const { client, device } = setUpClient(listener);
    return shareDownload(device.gateways.files, 'guests.csv', (options) =>
      getCurrentUser({ client, ...options }),
    ).then(() => device.log.sharedFiles);
  }

  it('keeps the byte order mark of a CSV file', async () => {
    const files = await download(
      respondWith(200, '\ufeffa', { 'Content-Type': 'text/csv; charset=utf-8' }),
    );

    expect(files).toEqual([
      { name: 'guests.csv', mimeType: 'text/csv', content: Uint8Array.of(0xef, 0xbb, 0xbf, 0x61) },
    ]);
  });

  it('throws the code of a refused download', async () => {
    await expect(download(respondWith(404, '{"code":"not_found"}'))).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('createUploadOptions', () => {
  async function upload(onProgress?: (fraction: number) => void) {
    let body = '';
    const { client, device } = setUpClient((request, response) => {
      void buffer(request).then((bytes) => {
        body = bytes.toString('latin1');
        response.end('{}');
      });
    });
    const options = await createUploadOptions(device.gateways.files, SAMPLE_IMAGE, onProgress);
    await uploadImage({ client, ...options });
    return body;
  }

  it('sends the content as the multipart field `file`', async () => {
    expect(await upload()).toMatch(/name="file"; filename="sample.png".*\x89PNG/s);
  });

  it('reports progress up to 1', async () => {
    const onProgress = jest.fn();

    await upload(onProgress);

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });
});
