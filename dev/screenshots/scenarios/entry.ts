import { DEMO_MEMBERS, DEMO_PASSWORD } from '@/dev/demo-data/people';
import type { Scenario, ScenarioControls } from '@/dev/screenshots/scenario';

async function submitSignIn({ fill, press, t }: ScenarioControls, username: string) {
  await fill(t('entry:fields.username'), username);
  await fill(t('entry:fields.password'), DEMO_PASSWORD);
  await press(t('entry:signIn.action'));
}

async function requestCode(controls: ScenarioControls, phoneNumber: string) {
  await submitSignIn(controls, 'unverified');
  await controls.fill(controls.t('entry:verify.phoneNumber'), phoneNumber);
  await controls.press(controls.t('entry:verify.sendCode'));
}

const SIGN_IN = { username: null, route: { name: 'SignIn' } } as const;
const CREATE_ACCOUNT = { username: null, route: { name: 'CreateAccount' } } as const;

export const scenarios: Scenario[] = [
  { name: 'welcome', username: null },
  { name: 'sign-in', ...SIGN_IN },
  {
    name: 'sign-in-unreachable',
    ...SIGN_IN,
    failingPath: /sign-in/,
    act: (controls) => submitSignIn(controls, 'jiwoo'),
  },
  { name: 'create-account', ...CREATE_ACCOUNT },
  {
    name: 'create-account-errors',
    ...CREATE_ACCOUNT,
    act: ({ press, t }) => press(t('entry:createAccount.action')),
  },
  { name: 'verify-prompt', username: 'unverified', route: { name: 'VerifyPhone' } },
  {
    name: 'verify-code',
    ...SIGN_IN,
    async act(controls) {
      await requestCode(controls, '010-5550-0201');
      await controls.fill(controls.t('entry:verify.code'), '4819');
    },
  },
  {
    name: 'verify-transfer',
    ...SIGN_IN,
    async act(controls) {
      const { phoneE164 } = DEMO_MEMBERS.yuna;
      await requestCode(controls, phoneE164);
      const code = await controls.demo.server.readVerificationCode(phoneE164);
      await controls.fill(controls.t('entry:verify.code'), code);
    },
  },
  { name: 'contacts-request', deviceState: { contactsPermission: 'undetermined' } },
  { name: 'contacts-denied', deviceState: { contactsPermission: 'denied' } },
  { name: 'contacts-syncing', pendingPath: /contacts\/sync/ },
];
