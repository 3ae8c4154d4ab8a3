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

/** Blocks the device database at the first statement that matches `pattern`, until the returned function is called. */
export async function blockStatements(page: Page, pattern: RegExp) {
  const unblock = await page.evaluateHandle((blockedPattern) => {
    const { postMessage } = Worker.prototype;
    const blockedPosts: (() => void)[] = [];
    Worker.prototype.postMessage = function (request) {
      if (blockedPattern.test(JSON.stringify(request)))
        blockedPosts.push(() => postMessage.call(this, request));
      else postMessage.call(this, request);
    };
    return () => {
      Worker.prototype.postMessage = postMessage;
      for (const post of blockedPosts) post();
    };
  }, pattern);
  return () => unblock.evaluate((run) => run());
}
