import type { DemoContext } from '@/dev/demo-data/context';
import { DEMO_EVENT_IDS } from '@/dev/demo-data/event-ids';
import { DEMO_PASSWORD } from '@/dev/demo-data/people';
import { createRequestStates } from '@/dev/screenshots/request-states';
import type { Scenario } from '@/dev/screenshots/scenario';
import { createAccount, verifyAccount } from '@/dev/server/accounts';
import { confirmVerification, startVerification } from '@/types/generated';

const SETTINGS = { route: { name: 'Main', params: { screen: 'Settings' } } } as const;
const EVENT = {
  route: { name: 'EventDetail', params: { eventId: DEMO_EVENT_IDS.reunion } },
} as const;
const BLOCKED_PEOPLE = { route: { name: 'BlockedPeople' } } as const;

/** Creates the account `moved`, whose number another account then verifies. */
async function moveNumber({ server, localize }: DemoContext): Promise<void> {
  const phoneE164 = '+821055500250';
  const profile = { password: DEMO_PASSWORD, displayName: localize('배도윤', 'Doyun') };
  await verifyAccount(
    server,
    await createAccount(server, { ...profile, username: 'moved' }),
    phoneE164,
  );
  const { client } = await createAccount(server, { ...profile, username: 'newowner' });
  await startVerification({ client, body: { phoneE164 } });
  const code = await server.readVerificationCode(phoneE164);
  await confirmVerification({ client, body: { code, allowPhoneNumberTransfer: true } });
}

export const scenarios: Scenario[] = [
  { name: 'top', ...SETTINGS },
  { name: 'bottom', ...SETTINGS, act: ({ scrollBy }) => scrollBy(2000) },
  {
    name: 'unverified',
    ...SETTINGS,
    username: 'unverified',
    deviceState: { contactsPermission: 'denied' },
  },
  {
    name: 'number-moved',
    username: 'moved',
    route: (demo) => moveNumber(demo).then(() => SETTINGS.route),
  },
  { name: 'name', ...SETTINGS, act: ({ press, t }) => press(t('entry:fields.displayName')) },
  {
    name: 'appearance',
    ...SETTINGS,
    act: ({ press, t }) => press(t('settings:preferences.appearance')),
  },
  {
    name: 'sign-out',
    ...SETTINGS,
    username: 'unverified',
    act: ({ press, t }) => press(t('settings:signOut.action')),
  },
  { name: 'change-password', route: { name: 'ChangePassword' } },
  { name: 'recovery-code', route: { name: 'RecoveryCode' } },
  {
    name: 'recovery-code-created',
    username: 'empty',
    route: { name: 'RecoveryCode' },
    async act({ fill, press, t }) {
      await fill(t('entry:fields.password'), DEMO_PASSWORD);
      await press(t('settings:recoveryCode.create'));
    },
  },
  { name: 'delete-account', route: { name: 'DeleteAccount' } },
  { name: 'blocked', ...BLOCKED_PEOPLE },
  { name: 'blocked-empty', ...BLOCKED_PEOPLE, username: 'empty' },
  ...createRequestStates({ name: 'blocked', ...BLOCKED_PEOPLE }, /^\/blocks/),
  { name: 'event-menu', ...EVENT, act: ({ press, t }) => press(t('common:actions.more')) },
  {
    name: 'report',
    ...EVENT,
    async act({ press, t }) {
      await press(t('common:actions.more'));
      await press(t('safety:report.eventAction'));
      await press(t('safety:report.reasons.fraud'));
    },
  },
  {
    name: 'forgot-password',
    username: null,
    route: { name: 'ForgotPassword', params: { username: 'jiwoo' } },
  },
  {
    name: 'reset-password',
    username: null,
    route: { name: 'ResetPassword', params: { username: 'jiwoo', phoneE164: '+821055500142' } },
    act: ({ fill, t }) => fill(t('entry:verify.code'), '4819'),
  },
  { name: 'recover-account', username: null, route: { name: 'RecoverAccount' } },
];
