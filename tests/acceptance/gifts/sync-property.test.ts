import fc from 'fast-check';

import { createAccount, createClient } from '@/dev/server/accounts';
import { createStandInDevice } from '@/dev/stand-ins/device';
import { ApiError } from '@/services/api-error';
import type { AppServices } from '@/services/app-services';
import { buildGiftContent } from '@/tests/support/gift-builders';
import { listServerGifts } from '@/tests/support/gifts';
import { setUpTestServer } from '@/tests/support/test-server';
import { createTestServices } from '@/tests/support/test-services';
import { TEST_PASSWORD } from '@/tests/support/users';
import { signIn, signOut } from '@/types/generated';
import type { GiftContent } from '@/types/gifts';

const server = setUpTestServer();

const SEEDS = [1, 2, 3, 4, 5];
const RUNS_PER_SEED = 4;
const STEP_KINDS = [
  'save',
  'save',
  'save',
  'save',
  'delete',
  'sync',
  'sync',
  'toggleNetwork',
  'restart',
  'expireSession',
] as const;
const FAULTS = ['none', 'droppedRequest', 'lostResponse'] as const;

interface Step {
  kind: (typeof STEP_KINDS)[number];
  /** Identifies the record: a save edits the record with this name, or else adds one. */
  counterpartName: string;
  amountKRW: number;
}

type Fault = (typeof FAULTS)[number];

// Few names and amounts, so that edits of one record follow each other and repeat earlier content.
const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  kind: fc.constantFrom(...STEP_KINDS),
  counterpartName: fc.constantFrom('Mina', 'Junho', 'Sora'),
  amountKRW: fc.integer({ min: 1, max: 4 }),
});

/** Each request of the ledger consumes the next entry of `faults`. */
function injectFaults({ apiClient }: AppServices, faults: Fault[]): void {
  const { request, response } = apiClient.instance.interceptors;
  const networkError = new ApiError({ code: 'network_unavailable', message: 'injected fault' });
  let fault: Fault | undefined;
  request.use((config) => {
    if (!config.url?.includes('/gifts/')) return config;
    fault = faults.shift();
    return fault === 'droppedRequest' ? Promise.reject(networkError) : config;
  });
  response.use((result) =>
    result.config.url?.includes('/gifts/') && fault === 'lostResponse'
      ? Promise.reject(networkError)
      : result,
  );
}

async function createSimulatedApp(faults: Fault[]) {
  const credentials = { username: crypto.randomUUID().slice(0, 8), password: TEST_PASSWORD };
  const observer = await createAccount(server, { ...credentials, displayName: 'Jiwoo' });
  const device = createStandInDevice();
  let services: AppServices;

  async function launchApp() {
    ({ services } = await createTestServices(server, { device }));
    injectFaults(services, faults);
  }

  async function startSession() {
    const { data } = await signIn({ client: createClient(server), body: credentials });
    await services.session.start(data);
  }

  async function expireSession() {
    await signOut({ client: createClient(server, await services.session.getToken()) });
    device.setState({ isOnline: true });
    while (services.session.store.getState().user) await services.gifts.sync();
    await startSession();
    // A 401 removes the cached records, and a user can edit only the records that are shown.
    while (!services.gifts.store.getState().ledger?.isComplete) await services.gifts.sync();
  }

  async function runStep({ kind, ...fields }: Step) {
    const { gifts, session } = services;
    const content = buildGiftContent(fields);
    const { entries } = gifts.store.getState();
    const entry = entries.find(({ counterpartName }) => counterpartName === fields.counterpartName);
    switch (kind) {
      case 'save':
        return entry ? gifts.updateGift(entry, content) : gifts.addGifts([content]);
      case 'delete':
        return entry && gifts.deleteGifts([entry.id]);
      case 'sync':
        return gifts.sync();
      case 'toggleNetwork':
        return device.setState(({ isOnline }) => ({ isOnline: !isOnline }));
      case 'restart':
        return session.end('unmounted').then(launchApp);
      case 'expireSession':
        return expireSession();
    }
  }

  async function finishSync() {
    faults.length = 0;
    device.setState({ isOnline: true });
    await services.gifts.sync();
    const { ledger } = services.gifts.store.getState();
    await services.session.end('unmounted');
    return { ledger, serverRecords: await listServerGifts(observer) };
  }

  await launchApp();
  await startSession();
  return { runStep, finishSync };
}

function describeGifts(gifts: Pick<GiftContent, 'counterpartName' | 'amountKRW'>[] = []) {
  return gifts.map(({ counterpartName, amountKRW }) => `${counterpartName} ${amountKRW}`).sort();
}

function computeExpectedGifts(steps: Step[]) {
  const giftsByName = new Map<string, Step>();
  for (const step of steps) {
    if (step.kind === 'save') giftsByName.set(step.counterpartName, step);
    if (step.kind === 'delete') giftsByName.delete(step.counterpartName);
  }
  return describeGifts([...giftsByName.values()]);
}

it.each(SEEDS)('ends with exactly the user’s records despite faults (seed %i)', async (seed) => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 15, maxLength: 30 }),
    fc.array(fc.constantFrom(...FAULTS), { minLength: 40, maxLength: 40 }),
    async (steps, faults) => {
      const app = await createSimulatedApp([...faults]);

      for (const step of steps) await app.runStep(step);
      const { ledger, serverRecords } = await app.finishSync();

      const expected = computeExpectedGifts(steps);
      expect(describeGifts(serverRecords)).toEqual(expected);
      expect(describeGifts(ledger?.records)).toEqual(expected);
      expect(ledger?.queue).toEqual([]);
    },
  );

  await fc.assert(property, { seed, numRuns: RUNS_PER_SEED, endOnFailure: true });
});
