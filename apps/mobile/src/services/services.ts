import type { AuthProvider } from '@dealbook/book/ports/auth-provider';
import type { Clock } from '@dealbook/book/ports/clock';
import type { RandomBytes } from '@dealbook/book/ports/random';
import type { SqlDatabases } from '@dealbook/book/ports/sql-database';
import type { SyncClient } from '@dealbook/book/ports/sync-client';

export interface PhonebookEntry {
  id: string;
  name: string;
  firm: string | null;
  /** As the phone has them: none, one or several, in any spelling. */
  numbers: string[];
}

/** `limited`: iOS shows the app only the entries that the user chose. */
export type PhonebookAccess = 'granted' | 'limited' | 'denied';

export interface Phonebook {
  requestAccess: () => Promise<PhonebookAccess>;
  entries: () => Promise<PhonebookEntry[]>;
  /** Lets the user widen limited access. */
  chooseMore: () => Promise<void>;
  openSettings: () => Promise<void>;
}

export type WhatsAppVariant = 'whatsapp' | 'business';

export interface WhatsAppMessage {
  text: string;
  /** E.164. Without it the user picks the chat. */
  phone: string | null;
}

/** `handed_over_unsure`: the app opened, by a route that can miss a number not in the phonebook. */
export type HandOff = 'handed_over' | 'handed_over_unsure' | 'not_installed';

export interface WhatsApp {
  /**
   * Call it synchronously from the tap: browsers open a window only there. Rejects if nothing
   * opened. A phone awaits `beforeBackground` before WhatsApp takes the app's place on screen.
   */
  send: (
    variant: WhatsAppVariant,
    message: WhatsAppMessage,
    beforeBackground?: () => Promise<void>,
  ) => Promise<HandOff>;
  /** The second try after `handed_over_unsure`: reaches any number, but cannot pick the app. */
  sendByLink: (message: WhatsAppMessage) => Promise<void>;
}

export interface Clipboard {
  /** Rejects if the text did not reach the clipboard. */
  copy: (text: string) => Promise<void>;
}

export interface Dialler {
  call: (phone: string) => Promise<void>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface PickedFile {
  name: string;
  size: number;
  bytes: () => Promise<Uint8Array>;
}

export interface Files {
  /** Opens the phone's share sheet, or downloads in a browser. */
  share: (file: OutgoingFile) => Promise<void>;
  /** Shares a whole HTML document as an A4 PDF; a browser prints or saves it. `name` ends in .pdf. */
  sharePdf: (document: { name: string; html: string }) => Promise<void>;
  /** Null when the user cancels. */
  pick: () => Promise<PickedFile | null>;
}

export interface Network {
  /** Reports the present state and each change. Returns the function that stops it. */
  watch: (onChange: (connected: boolean) => void) => () => void;
}

export interface SignInBrowser {
  /** The address of the app's `/social-return` route. */
  returnUrl: string;
  /** Opens a provider's page. The sign-in always finishes on the return route. */
  open: (url: string) => Promise<void>;
}

/** Not asynchronous, so that the first screen is already in the right language. */
export interface Languages {
  /** Language tags, the best first: the one chosen in the app, then the device's own. */
  preferred: () => string[];
  /** Keeps a choice on the device, whoever is signed in. */
  remember: (tag: string) => void;
}

/** Everything that the screens need from the world. An entry point builds these. */
export interface Services {
  /** The server's public address, with no slash at the end. */
  serverUrl: string;
  auth: AuthProvider;
  syncClient: SyncClient;
  databases: SqlDatabases;
  clock: Clock;
  randomBytes: RandomBytes;
  network: Network;
  phonebook: Phonebook | null;
  whatsApp: WhatsApp;
  clipboard: Clipboard;
  dialler: Dialler;
  files: Files;
  signInBrowser: SignInBrowser;
  languages: Languages;
}
