import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import type { Device } from '../../apps/mobile/platform/device';
import { expect, test } from './support/fixtures';

declare const services: Device;

const [bundle] = buildSync({
  stdin: {
    contents: `import { browserDevice } from './browser-device'; window.services = browserDevice();`,
    resolveDir: path.join(import.meta.dirname, '../../apps/mobile/platform/browser'),
  },
  bundle: true,
  write: false,
}).outputFiles;

// The services take the place of the app's script, on its page and under its security policy.
test.beforeEach(async ({ page }) => {
  await page.route('**/_expo/static/js/**', (route) =>
    route.fulfill({ contentType: 'text/javascript', body: bundle.text }),
  );
  await page.reload();
});

function run(page: Page, name: string, ...statements: string[]) {
  return page.evaluate(
    async ({ name, statements }) => {
      const database = await services.databases.open(name);
      let rows;
      for (const sql of statements) rows = await database.execute(sql, []);
      return rows;
    },
    { name, statements },
  );
}

const NEW_BOOK = ['PRAGMA journal_mode = WAL', 'CREATE TABLE deals (paise INTEGER)'];

test('a reload keeps what was committed and drops what was not', async ({ page }) => {
  await run(page, 'book', ...NEW_BOOK);
  for (let reloads = 0; reloads < 5; reloads++) {
    await run(page, 'book', `INSERT INTO deals VALUES (${2 ** 50})`);
    await run(page, 'book', 'BEGIN', 'INSERT INTO deals VALUES (1)');
    await page.reload();
  }
  expect(await run(page, 'book', 'SELECT sum(paise) AS total FROM deals')).toEqual([
    { total: 5 * 2 ** 50 },
  ]);
});

test('a reload in the middle of a long query loses nothing', async ({ page }) => {
  await run(page, 'book', ...NEW_BOOK, 'INSERT INTO deals VALUES (7)');
  await page.evaluate(async () => {
    const endless =
      'WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i FROM n) SELECT max(i) FROM n';
    void (await services.databases.open('book')).execute(endless, []);
  });
  await page.reload();
  expect(await run(page, 'book', 'SELECT paise FROM deals')).toEqual([{ paise: 7 }]);
});

test('erasing one of many books leaves the others', async ({ page }) => {
  for (let book = 0; book < 8; book++) await run(page, `book-${book}`, ...NEW_BOOK);
  await page.reload();
  await page.evaluate(() => services.databases.erase('book-0'));

  await expect(run(page, 'book-0', 'SELECT * FROM deals')).rejects.toThrow('no such table');
  expect(await run(page, 'book-7', 'SELECT * FROM deals')).toEqual([]);
});

test('WhatsApp opens in a window of its own, with the number and the text', async ({
  device,
  page,
}) => {
  await device.context.route('https://api.whatsapp.com/**', (route) =>
    route.fulfill({ contentType: 'text/html', body: '' }),
  );
  const text = 'चना & dal 🌾\n#1 +5%';
  const opened = device.context.waitForEvent('page');
  await page.evaluate(
    (text) => services.whatsApp.send('business', { text, phone: '+919826011201' }),
    text,
  );

  const chat = await opened;
  await chat.waitForURL('https://api.whatsapp.com/send?*');
  expect(Object.fromEntries(new URL(chat.url()).searchParams)).toEqual({
    phone: '919826011201',
    text,
  });
  expect(await chat.evaluate(() => window.opener)).toBeNull();
});

test('a blocked WhatsApp window is not a hand-off', async ({ page }) => {
  const sent = page.evaluate(() => {
    window.open = () => null;
    return services.whatsApp.send('whatsapp', { text: 'Deal #1', phone: null });
  });
  await expect(sent).rejects.toThrow('blocked');
});

test('a shared file downloads under its name, and can be picked again', async ({ page }) => {
  const file = { name: 'deals.csv', mimeType: 'text/csv', content: 'item\nचना' };
  const downloading = page.waitForEvent('download');
  await page.evaluate((file) => services.files.share(file), file);
  const download = await downloading;
  expect(download.suggestedFilename()).toBe(file.name);
  expect(await readFile(await download.path(), 'utf8')).toBe(file.content);

  page.once('filechooser', async (chooser) => chooser.setFiles(await download.path()));
  await page.mouse.click(100, 100);
  const picked = await page.evaluate(async () =>
    new TextDecoder().decode(await (await services.files.pick())?.bytes()),
  );
  expect(picked).toBe(file.content);
});

test('a PDF is printed from its own document, not from the app', async ({ page }) => {
  const printed = await page.evaluate(
    () =>
      new Promise((resolve, reject) => {
        const onLoad = () =>
          frames[0].addEventListener('beforeprint', () =>
            resolve([document.title, frames[0].document.body.textContent]),
          );
        document.addEventListener('load', onLoad, { capture: true });
        services.files.sharePdf({ name: 'Bill 7.pdf', html: '<h1>दलाली</h1>' }).catch(reject);
      }),
  );
  expect(printed).toEqual(['Bill 7', 'दलाली']);
  await expect(page).toHaveTitle('Deal Book');
});

test('copied text reaches the clipboard', async ({ device, page }) => {
  await page.evaluate(() => services.clipboard.copy('Deal #1\n₹5,850'));
  expect(await device.clipboard()).toBe('Deal #1\n₹5,850');
});

test('the network is reported as it goes and comes', async ({ device, page }) => {
  await page.evaluate(
    () => void services.network.watch((connected) => (document.title += ` ${connected}`)),
  );
  await device.goOffline();
  await device.goOnline();
  await expect(page).toHaveTitle('Deal Book true false true');
});
