import { screen } from '@testing-library/react-native';

import {
  enterTextedCode,
  findHome,
  findWelcome,
  requestCode,
  verifyPhoneNumber,
} from '@/tests/support/entry';
import { fillField, pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import {
  createPhoneNumber,
  createUser,
  createVerifiedUser,
  type TestUser,
} from '@/tests/support/users';
import { confirmVerification, getCurrentUser } from '@/types/generated';
import { ignoreError } from '@/utils/ignore-error';

const server = setUpTestServer();

async function openVerification(existingUser?: TestUser) {
  const user = existingUser ?? (await createUser(server));
  const { navigate } = await renderApp(server, { user });
  await navigate('VerifyPhone');
  return user;
}

async function readVerifiedNumber({ client }: TestUser) {
  await findHome();
  return (await getCurrentUser({ client })).data.phoneE164;
}

async function requestCodeAndPickWrongOne() {
  const phoneE164 = createPhoneNumber();
  await requestCode(phoneE164);
  await screen.findByText('Enter the code');
  return (await server.readVerificationCode(phoneE164)) === '000000' ? '111111' : '000000';
}

describe('Verify phone', () => {
  afterEach(() => server.setSmsGatewayRefusing(false));

  it('reads a number without a country code as Korean', async () => {
    const user = await openVerification();

    await requestCode('010-1234-5678');
    await enterTextedCode(server, '+821012345678');

    expect(await readVerifiedNumber(user)).toBe('+821012345678');
  });

  it('rejects an incomplete number', async () => {
    await openVerification();

    await requestCode('010-1234');

    expect(await screen.findByText(/Enter a full number/)).toBeOnTheScreen();
  });

  it('reports a wrong code', async () => {
    await openVerification();

    await fillField('Verification code', await requestCodeAndPickWrongOne());

    expect(await screen.findByText('That code is incorrect.')).toBeOnTheScreen();
  });

  it('says how long the number is locked after five wrong codes', async () => {
    const { client } = await openVerification();
    const code = await requestCodeAndPickWrongOne();
    for (let attempt = 0; attempt < 5; attempt++) {
      await confirmVerification({ client, body: { code } }).catch(ignoreError);
    }

    await fillField('Verification code', code);

    expect(
      await screen.findByText(/Too many incorrect codes. Try again in \d+ minutes/),
    ).toBeOnTheScreen();
  });

  it('offers "Try again" after a refused send', async () => {
    await openVerification();
    await server.setSmsGatewayRefusing(true);
    await requestCode(createPhoneNumber());
    await screen.findByText(/The text couldn’t be sent/);
    await server.setSmsGatewayRefusing(false);

    await pressButton('Try again');

    expect(await screen.findByText('Enter the code')).toBeOnTheScreen();
  });

  it('sends another code after the countdown', async () => {
    const phoneE164 = createPhoneNumber();
    await openVerification();
    await requestCode(phoneE164);
    await screen.findByText(/Resend in/);
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + 60_000);

    await pressButton('Resend code').finally(() => clock.mockRestore());

    await screen.findByText('We sent a new code');
    expect(await server.listSmsMessages(phoneE164)).toHaveLength(2);
  });

  it('replaces the number of a verified user', async () => {
    const phoneE164 = createPhoneNumber();
    const user = await openVerification(await createVerifiedUser(server));

    await verifyPhoneNumber(server, phoneE164);

    expect(await readVerifiedNumber(user)).toBe(phoneE164);
  });
});

describe('Verifying the number of another account', () => {
  it('moves the number when the user agrees', async () => {
    const { phoneE164 } = await createVerifiedUser(server);
    const user = await openVerification();
    await verifyPhoneNumber(server, phoneE164);

    await pressButton('Move the number here');

    expect(await readVerifiedNumber(user)).toBe(phoneE164);
  });

  it('leaves the number where it is when the user signs in instead', async () => {
    const owner = await createVerifiedUser(server);
    await openVerification();
    await verifyPhoneNumber(server, owner.phoneE164);

    await pressButton('Sign in to that account');

    await findWelcome();
    expect((await getCurrentUser({ client: owner.client })).data.verified).toBe(true);
  });
});
