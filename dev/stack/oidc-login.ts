import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type Provider from 'oidc-provider';
import { interactionPolicy, type Account } from 'oidc-provider';

const PAGE = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Local sign-in provider</title>
<style>body, input, button { font: 17px/2 system-ui; margin: 8px }</style>
<h1>Local sign-in provider</h1>
<p>This stands in for Google and Apple. Any address works.</p>
<form method="post">
  <label>E-mail <input name="email" type="email" required autofocus></label>
  <button>Continue</button>
  <button name="cancel" formnovalidate>Cancel</button>
</form>`;

/** Asks who is signing in every time, so that one browser can try several accounts. */
export function alwaysAskPolicy(): interactionPolicy.Prompt[] {
  const policy = interactionPolicy.base();
  const notAsked = new interactionPolicy.Check(
    'not_asked',
    'Choose an account',
    ({ oidc }) => !oidc.result?.login,
  );
  policy.get('login')?.checks.add(notAsked);
  policy.add(new interactionPolicy.Prompt({ name: 'select_account', requestable: true }));
  return policy;
}

/** An account's id is `client:address`, so that Google and Apple never share a subject. */
export function findAccount(_context: unknown, accountId: string): Account {
  const email = accountId.slice(accountId.indexOf(':') + 1);
  return { accountId, claims: () => ({ sub: accountId, email, email_verified: true }) };
}

export async function serveLogin(
  provider: Provider,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  if (request.method !== 'POST') {
    response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(PAGE);
    return;
  }
  const form = new URLSearchParams(await text(request));
  if (form.has('cancel')) {
    await provider.interactionFinished(request, response, { error: 'access_denied' });
    return;
  }
  const { params } = await provider.interactionDetails(request, response);
  const clientId = String(params.client_id);
  const accountId = `${clientId}:${form.get('email') ?? ''}`;
  const grant = new provider.Grant({ accountId, clientId });
  grant.addOIDCScope('openid email');
  await provider.interactionFinished(request, response, {
    login: { accountId },
    select_account: {},
    consent: { grantId: await grant.save() },
  });
}
