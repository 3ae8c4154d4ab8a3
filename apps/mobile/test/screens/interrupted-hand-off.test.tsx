import { expectSound, launch, phoneServices, settle } from './phone-app';
import { openBook } from '@dealbook/book/book';
import { createLink } from '@dealbook/book/sync/link';
import { syncOnce } from '@dealbook/book/sync/sync-once';
import { expect, it, jest } from '@jest/globals';
import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { localAccount } from '../../../../dev/stand-ins/local-auth';
import { addDeal, addParties } from '../../../../test/support/entries';
import { newEmail, WORKSPACE } from '../../../../test/support/people';
import { phone } from '../fake-native-share';

const QUESTION = 'Did you send this message?';

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await settle();
}

/** Presses Send on a new deal's message. `openUrl` is what `Linking.openURL` then does. */
async function sendMessage(openUrl: () => Promise<unknown>) {
  phone.packages = ['com.whatsapp'];
  jest.mocked(Linking.canOpenURL).mockResolvedValue(true);
  jest.mocked(Linking.openURL).mockImplementation(openUrl);
  const email = newEmail();
  const services = phoneServices(email);
  const { syncClient, databases } = services;
  const membership = await syncClient.createWorkspace(localAccount(email).userId, WORKSPACE);
  const database = await databases.open(`other-${membership.userId}`);
  const otherDevice = await openBook({ ...services, database, membership });
  const link = createLink(otherDevice, syncClient);
  const parties = await addParties(otherDevice);
  const dealId = await addDeal(otherDevice, parties);
  await syncOnce(link);

  launch(services);
  await screen.findByText(/#1\b/);
  await act(async () => router.navigate(`/share?deals=${dealId}&party=${parties.buyerId}`));
  await pressButton('Send on WhatsApp');
  return {
    async restartApp() {
      screen.unmount();
      launch(services);
      await settle();
    },
    async readSyncedSends() {
      await syncOnce(link);
      return otherDevice.db.selectFrom('sends').select('token').execute();
    },
  };
}

/** WhatsApp opens, and the process is killed before the call returns. */
const openAndKillApp = () => new Promise(() => undefined);

it('records a hand-off that a kill interrupted, with its link, once the user confirms it', async () => {
  const { restartApp, readSyncedSends } = await sendMessage(openAndKillApp);
  await restartApp();
  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
  expectSound('the question');
  expect(await readSyncedSends()).toEqual([]);

  await pressButton('Yes, I sent it');
  const sends = await readSyncedSends();
  expect(sends).toHaveLength(1);
  expect(jest.mocked(Linking.openURL).mock.calls[0][0]).toContain(sends[0].token);
});

it('discards an interrupted hand-off that the user did not send', async () => {
  const { restartApp, readSyncedSends } = await sendMessage(openAndKillApp);
  await restartApp();
  await pressButton('No, not sent');
  await restartApp();
  expect(screen.queryByText(QUESTION)).toBeNull();
  expect(await readSyncedSends()).toEqual([]);
});

it('asks again at the next start if the question is closed', async () => {
  const { restartApp } = await sendMessage(openAndKillApp);
  await restartApp();
  await pressButton('Close');
  expect(screen.queryByText(QUESTION)).toBeNull();
  await restartApp();
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

it.each([
  ['completed', () => Promise.resolve()],
  ['failed', () => Promise.reject(new Error('Unable to open URL'))],
])('asks nothing about a hand-off that %s', async (_, openUrl) => {
  const { restartApp } = await sendMessage(openUrl);
  await restartApp();
  expect(screen.queryByText(QUESTION)).toBeNull();
});
