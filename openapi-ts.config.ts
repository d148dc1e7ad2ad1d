import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: { path: 'types/generated', postProcess: ['prettier'] },
  logs: { file: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    // Without a default client, every call must name the client of its services object.
    { name: '@hey-api/sdk', client: false, auth: false },
    { name: '@hey-api/schemas', type: 'form' },
  ],
});
