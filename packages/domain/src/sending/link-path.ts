export const CONFIRM_PATH = '/c/';

export function confirmLink(serverUrl: string, token: string): string {
  return serverUrl + CONFIRM_PATH + token;
}
