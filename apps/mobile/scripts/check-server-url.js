/** Stops a phone's release build that would send deals and tokens unencrypted, or nowhere. */
module.exports = function checkServerUrl(address, { dev, platform }) {
  if (dev || platform === 'web') return;
  if (URL.canParse(address) && address.startsWith('https://')) return;
  throw new Error(
    'A release build needs EXPO_PUBLIC_SERVER_URL to be an HTTPS address, ' +
      `such as https://book.example.com. It is ${address ? `"${address}"` : 'not set'}.`,
  );
};
