import { browserDevice } from '@dealbook/mobile/platform/browser/browser-device';
import type { Device } from '@dealbook/mobile/platform/device';
import { mountDevPanel } from './panel/dev-panel';
import type { ReadLatestCode } from './panel/latest-code';
import { standInPhonebook } from './stand-in-phonebook';
import { createStandInState } from './stand-in-state';
import { standInWhatsApp } from './stand-in-whatsapp';

/** A browser that acts as a phone, under the panel that shows and switches its stand-ins. */
export function standInDevice(readLatestCode: ReadLatestCode | null): Device {
  const state = createStandInState(sessionStorage);
  mountDevPanel({ state, readLatestCode });
  return {
    ...browserDevice(),
    phonebook: standInPhonebook(state),
    whatsApp: standInWhatsApp(state),
  };
}
