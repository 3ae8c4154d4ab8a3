import { html, type Html, type HtmlValue } from '@dealbook/domain/documents/html';
import type { PartyState } from '@dealbook/domain/sending/party-state';
import { MAX_REMARK_LENGTH } from '@dealbook/domain/sending/response';
import type { PlaceholderValues } from '@dealbook/domain/templates/placeholders';
import { renderTemplate } from '@dealbook/domain/templates/render';
import { termLines } from '@dealbook/domain/templates/term-lines';
import { languages, type Language } from '@dealbook/domain/text/language';
import { framed } from './frame';
import type { LinkView } from './link-view';
import { pageWords, type PageWords } from './words';

/** Where the workspace is not known, neither is its language, so the notice is in all of them. */
export function noticePage(
  notice: 'void' | 'unknown' | 'busy' | 'failed',
  language?: Language,
): Html {
  const notices = (language ? [language] : languages).map(
    (each) => html`<p class="notice" lang="${each}">${pageWords[each][notice]}</p>`,
  );
  const first = language ?? 'en';
  return framed(
    first,
    html`<h1>${pageWords[first].title}</h1>
      ${notices}`,
  );
}

/** For whatever fetches link previews. A person who is taken for one is a tap from the terms. */
export function coverPage(language: Language): Html {
  const { title, show } = pageWords[language];
  return framed(
    language,
    html`<h1>${title}</h1>
      <form method="post"><button name="answer" value="none">${show}</button></form>`,
  );
}

function termRows(language: Language, values: PlaceholderValues): HtmlValue {
  return termLines(language).map(({ label, body }) => {
    const value = renderTemplate(body, values);
    return (
      value &&
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`
    );
  });
}

function answerSoFar(words: PageWords, { state, remark }: PartyState): HtmlValue {
  if (state !== 'confirmed' && state !== 'disputed') return null;
  const quoted = remark && html`<q>${remark}</q>`;
  return html`<p role="status" class="${state}">${words[state]} ${quoted}</p>`;
}

function disputeForm(words: PageWords, refusedRemark: string | null): Html {
  const isRefused = refusedRemark !== null;
  // prettier-ignore
  const field = html`<textarea id="remark" name="remark" rows="3" maxlength="${MAX_REMARK_LENGTH}" required>${refusedRemark}</textarea>`;
  return html`<details ${isRefused && 'open'}>
    <summary>${words.dispute}</summary>
    <form method="post">
      <label for="remark">${words.remark}</label>
      ${field} ${isRefused && html`<p role="alert">${words.remarkProblem}</p>`}
      <button class="disputed" name="answer" value="disputed">${words.sendDispute}</button>
    </form>
  </details>`;
}

/** `refusedRemark` is put back into its field, with the reason. */
export function dealPage(
  { language, sender, open }: LinkView,
  refusedRemark: string | null = null,
): Html {
  if (!open) return noticePage('void', language);
  const { party, values } = open;
  const words = pageWords[language];
  const confirmForm = html`<form method="post">
    <button name="answer" value="confirmed">${words.confirm}</button>
  </form>`;
  return framed(
    language,
    html`<header>
        <small>${words.title}</small>
        <h1>${sender}</h1>
        <small>${words.sentTo} ${values[party.side]}</small>
      </header>
      ${answerSoFar(words, party)}
      <dl>${termRows(language, values)}</dl>
      ${party.state !== 'confirmed' && confirmForm} ${disputeForm(words, refusedRemark)}
      <small>${words.notASignature}</small>`,
  );
}
