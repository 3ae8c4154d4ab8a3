import type { Page } from '@playwright/test';
import { SWITCH_LABELS, type Switch } from '../../../dev/app/stand-in-state';

/** Drives the dev panel. It is folded again after each step, so its text matches no locator. */
export function devPanel(page: Page) {
  const panel = page.locator('#dev-panel');

  async function unfolded<Result>(step: () => Promise<Result>) {
    await panel.locator('button').click();
    const result = await step();
    await panel.locator('button').click();
    return result;
  }

  return {
    set: (name: Switch, on = true) =>
      unfolded(() => panel.getByLabel(SWITCH_LABELS[name], { exact: true }).setChecked(on)),

    /** The last message handed to WhatsApp, or null. Wait for one with `expect.poll`. */
    lastMessage: () =>
      unfolded(async () => {
        const [app] = await panel.getByTestId('app').allTextContents();
        if (app === undefined) return null;
        const [phone = null] = await panel.getByTestId('phone').allTextContents();
        const [text = ''] = await panel.getByTestId('text').allTextContents();
        return { app, phone, text };
      }),

    settingsOpened: () => unfolded(() => panel.getByTestId('settings').isVisible()),
  };
}
