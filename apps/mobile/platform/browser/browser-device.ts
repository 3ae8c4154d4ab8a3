import type { SecretStore } from '@dealbook/book/ports/auth-provider';
import type { Languages, Network } from '../../src/services/services';
import type { Device } from '../device';
import { systemClock } from '../system-clock';
import { browserDatabases } from './databases';
import { browserFiles } from './files';
import { browserWhatsApp } from './whatsapp';

/** Runs `task` at once, and turns what it throws into a rejection. */
function attempt<Result>(task: () => Result): Promise<Result> {
  return new Promise((resolve) => {
    resolve(task());
  });
}

function goTo(url: string): Promise<void> {
  return attempt(() => location.assign(url));
}

const secrets: SecretStore = {
  get: (key) => attempt(() => localStorage.getItem(key)),
  set: (key, value) => attempt(() => localStorage.setItem(key, value)),
  remove: (key) => attempt(() => localStorage.removeItem(key)),
};

const network: Network = {
  watch: (onChange) => {
    const watching = new AbortController();
    const report = (): void => onChange(navigator.onLine);
    addEventListener('online', report, { signal: watching.signal });
    addEventListener('offline', report, { signal: watching.signal });
    report();
    return () => watching.abort();
  },
};

const LANGUAGE_KEY = 'language';

const languages: Languages = {
  preferred: () =>
    [localStorage.getItem(LANGUAGE_KEY), ...navigator.languages].filter((tag) => tag !== null),
  remember: (tag) => localStorage.setItem(LANGUAGE_KEY, tag),
};

export function browserDevice(): Device {
  return {
    secrets,
    databases: browserDatabases(),
    clock: systemClock,
    randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
    network,
    phonebook: null,
    whatsApp: browserWhatsApp,
    clipboard: { copy: (text) => navigator.clipboard.writeText(text) },
    dialler: { call: (phone) => goTo(`tel:${phone}`) },
    files: browserFiles,
    signInBrowser: { returnUrl: `${location.origin}/social-return`, open: goTo },
    languages,
  };
}
