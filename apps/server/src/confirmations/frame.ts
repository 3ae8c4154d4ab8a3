import { html, type Html } from '@dealbook/domain/documents/html';
import type { Language } from '@dealbook/domain/text/language';
import { pageWords } from './words';

// prettier-ignore
const STYLE = html`<style>
:root { color-scheme: light dark; --ground: #f5f6f3; --surface: #fff; --line: #e0e4df; --outline: #858f89; --text: #15201b; --muted: #56625b; --accent: #0b6b4d; --good: #dcefe6; --danger: #b0261c; --bad: #fce6e3 }
@media (prefers-color-scheme: dark) {
  :root { --ground: #0f1412; --surface: #19201d; --line: #2b3530; --outline: #69766f; --text: #eaf0ec; --muted: #a3b0a9; --accent: #5fd0a2; --good: #16382b; --danger: #ffa69d; --bad: #451c18 }
}
* { box-sizing: border-box; margin: 0 }
body { background: var(--ground); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
main, form { display: grid; gap: 12px }
main { max-width: 460px; margin: auto; padding: 24px 16px }
h1 { font-size: min(1.5rem, 36px); line-height: 1.35 }
dt, small { color: var(--muted) }
small { display: block; font-size: 0.875rem }
dl, .notice { background: var(--surface); border: 1px solid var(--line); border-radius: 14px; padding: 4px 16px }
.notice { padding: 16px }
dl div { display: flex; flex-wrap: wrap; gap: 0 16px; padding: 6px 0 }
dl div + div { border-top: 1px solid var(--line) }
dt { flex: none }
dd { flex: 1 1 8rem; font-size: min(1rem, 8.5vw); font-weight: 600; text-align: right }
button, summary, textarea, .confirmed, .disputed { width: 100%; padding: 12px 16px; border: 0; border-radius: 12px; font: inherit }
button, summary { font-weight: 600; text-align: center; cursor: pointer }
button { background: var(--accent); color: var(--ground) }
textarea { background: var(--surface); border: 1px solid var(--outline); color: inherit }
summary { list-style: none; border: 1px solid var(--outline) }
[open] summary { margin-bottom: 12px; border: 0; list-style: inside disclosure-open }
main:has([open]) > form { display: none }
summary, [role=alert] { color: var(--danger) }
.confirmed { background: var(--good); color: var(--accent) }
.disputed { background: var(--bad); color: var(--danger) }
button.disputed, q { font-weight: 600 }
q { display: block; white-space: pre-line }
</style>`;

/** The head is the same for every deal, since it is what a link preview shows. */
export function framed(language: Language, content: Html): Html {
  const { title, summary } = pageWords[language];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${summary}" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <main>${content}</main>
      </body>
    </html>`;
}
