import { describe, expect, it } from 'vitest';
import { countRows } from '../../../test/factories/server-state';
import { createAnonymousApi, createHandle, createTeen, createUser, readLoginMail } from '../../../test/factories/users';
import { setUpTestServer } from '../../../test/test-server';

setUpTestServer();

async function verifyNewAddress() {
  const api = createAnonymousApi();
  const handle = createHandle();
  const email = `${handle}@example.com`;
  await api.requestLoginCode(email);
  const { signupToken } = await api.createSession({ email, code: readLoginMail(email).code });
  return {
    email,
    checkAge: (ageYears: number) =>
      api.checkAge({ signupToken, birthDate: `${new Date().getUTCFullYear() - ageYears}-01-01` }),
    createAccount: (fields = {}) =>
      api.createUser({ signupToken, handle, name: 'Ada', countryCode: 'us', termsAccepted: true, ...fields }),
  };
}

describe('age check', () => {
  it.each([
    [12, 'under_minimum_age'],
    [-2, 'birth_date_in_future'],
  ])('refuses an age of %i years with %s', async (ageYears, code) => {
    const { checkAge } = await verifyNewAddress();

    await expect(checkAge(ageYears)).rejects.toMatchObject({ code });
  });

  it('revokes the signup token after a refusal', async () => {
    const { checkAge } = await verifyNewAddress();
    await expect(checkAge(12)).rejects.toThrow();

    await expect(checkAge(20)).rejects.toMatchObject({ code: 'signup_token_invalid' });
  });

  it('keeps no address after a refusal', async () => {
    const { checkAge, email } = await verifyNewAddress();

    await expect(checkAge(12)).rejects.toThrow();

    expect([await countRows('signups', { email }), await countRows('loginCodes', { email })]).toEqual([0, 0]);
  });

  it('must precede account creation', async () => {
    const { createAccount } = await verifyNewAddress();

    await expect(createAccount()).rejects.toMatchObject({ code: 'age_check_required' });
  });
});

describe('account creation', () => {
  it('normalizes the handle', async () => {
    const { checkAge, createAccount } = await verifyNewAddress();
    await checkAge(30);

    const { user } = await createAccount({ handle: ' @Ada.Lovelace ' });

    expect(user.handle).toBe('ada.lovelace');
  });

  it('accepts another handle after refusing a taken one', async () => {
    const existingUser = await createUser();
    const { checkAge, createAccount } = await verifyNewAddress();
    await checkAge(30);
    await expect(createAccount({ handle: existingUser.handle.toUpperCase() })).rejects.toMatchObject({
      code: 'handle_taken',
    });

    await expect(createAccount()).resolves.toHaveProperty('sessionToken');
  });

  it('names the parameter and the value of an invalid field', async () => {
    const { createAccount } = await verifyNewAddress();

    await expect(createAccount({ termsAccepted: false })).rejects.toThrow('termsAccepted=false');
  });

  it('restricts the defaults of a teen', async () => {
    expect(await createTeen()).toMatchObject({
      ageBand: 'teen',
      privacy: { postDefault: 'followers', messagePermission: 'followers', followerApproval: true },
    });
  });
});
