import type { SecretStore } from '@dealbook/book/ports/auth-provider';
import type { Services } from '../src/services/services';

/** What a phone or a browser provides by itself, before it is pointed at a server. */
export interface Device extends Omit<Services, 'serverUrl' | 'auth' | 'syncClient'> {
  secrets: SecretStore;
}
