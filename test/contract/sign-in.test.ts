import { expect, test } from 'vitest';
import { describeContract, expectRefusal } from './backends';

describeContract(({ signIn }) => {
  test('an address is the same account on every device, in any letter case', async () => {
    const { email, userId } = await signIn();
    const { auth } = await signIn(email.toUpperCase());
    expect(await auth.account()).toEqual({ email, userId });
  });

  test('a code works once', async () => {
    const { auth, email, code } = await signIn();
    await expectRefusal(auth.verifyCode(email, code), 'code_not_valid');
  });

  test('a session token is given for the signed-in user alone, and not after signing out', async () => {
    const [{ auth, userId }, other] = [await signIn(), await signIn()];
    await auth.refresh();
    expect(await auth.sessionToken(userId)).toEqual(expect.any(String));
    await expectRefusal(auth.sessionToken(other.userId), 'unauthenticated');
    await auth.signOut();
    expect(await auth.account()).toBeNull();
    await expectRefusal(auth.sessionToken(userId), 'unauthenticated');
  });
});
