import type { FastifyInstance } from 'fastify';
import { sendPage } from './page';

/** The page that an app store's listing links to, for people who no longer have the app. */
export function serveAccountDeletionPage(app: FastifyInstance, webOrigin: string): void {
  const content = `
<p>You can do this yourself, with or without the phone app.</p>
<ol>
  <li>Open the app, or <a href="${webOrigin}/">Deal Book in your browser</a>, and sign in.</li>
  <li>Open <strong>Account</strong> and choose <strong>Delete my data</strong>.</li>
  <li>Export your deals if you want to keep them, then confirm. An owner confirms by typing the workspace’s name.</li>
</ol>
<h2>What is deleted</h2>
<p>Your account, with its e-mail address, phone number and sign-ins, is deleted at once. This cannot be undone.</p>
<p>If you own the workspace, all of it goes too: deals and their history, contacts, templates and every other record. Your other devices and your staff’s erase their copies when they next connect.</p>
<h2>What is kept</h2>
<p>If you are staff, the deals that you recorded belong to the business and stay in its book, under your display name.</p>
<p>Of a deleted workspace only its random identifier is kept, so that devices can learn that it is gone. Backups made before the deletion hold your data until they are replaced. Messages and files that you shared stay with the people who received them.</p>`;

  app.get('/account-deletion', { schema: { hide: true } }, (_request, reply) =>
    sendPage(reply, 'Delete your Deal Book account', content),
  );
}
