import '@expo/metro-runtime';
import { browserDevice } from '@dealbook/mobile/platform/browser/browser-device';
import { mountInBrowser } from '@dealbook/mobile/platform/browser/mount';
import { connect } from '@dealbook/mobile/platform/connect';
import { mountDevPanel } from './panel/dev-panel';
import { mailSinkCodes } from './panel/latest-code';
import { standInPhonebook } from './stand-in-phonebook';
import { createStandInState } from './stand-in-state';
import { standInWhatsApp } from './stand-in-whatsapp';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? location.origin;
const mailSinkUrl = process.env.EXPO_PUBLIC_MAIL_SINK_URL;

const state = createStandInState(sessionStorage);
const standIns = { phonebook: standInPhonebook(state), whatsApp: standInWhatsApp(state) };

mountDevPanel({ state, readLatestCode: mailSinkUrl ? mailSinkCodes(mailSinkUrl) : null });
mountInBrowser(connect({ ...browserDevice(), ...standIns }, serverUrl));
