import type { Page } from '@playwright/test';

/** Makes the device's database fail the matching statements, until the returned function is called. */
export async function failStatements(page: Page, failing: RegExp) {
  const mend = await page.evaluateHandle((pattern) => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (request) {
      if (pattern.test(JSON.stringify(request))) throw new Error('disk I/O error');
      postMessage.call(this, request);
    };
    return () => void (Worker.prototype.postMessage = postMessage);
  }, failing);
  return () => mend.evaluate((run) => run());
}
