import '@expo/metro-runtime';
import { mountInBrowser } from '@dealbook/mobile/platform/browser/mount';
import { connect } from '@dealbook/mobile/platform/connect';
import { mailSinkCodes } from './panel/latest-code';
import { standInDevice } from './stand-in-device';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? location.origin;
const mailSinkUrl = process.env.EXPO_PUBLIC_MAIL_SINK_URL;

mountInBrowser(connect(standInDevice(mailSinkUrl ? mailSinkCodes(mailSinkUrl) : null), serverUrl));
