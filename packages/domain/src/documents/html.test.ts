import { expect, it } from 'vitest';
import { html } from './html';

it('keeps a value as text, between tags and in an attribute', () => {
  const name = `"R&D" <b>'s`;
  const escaped = '&#34;R&#38;D&#34; &#60;b&#62;&#39;s';
  expect(html`<p title="${name}">${name}</p>`.markup).toBe(`<p title="${escaped}">${escaped}</p>`);
});

it('nests its own markup and lists of it without escaping twice', () => {
  const items = ['a<', 'मिल'].map((item) => html`<i>${item}</i>`);
  expect(html`<p>${items}</p>`.markup).toBe('<p><i>a&#60;</i><i>मिल</i></p>');
});

it('leaves out null and false, but not zero', () => {
  expect(html`<p>${null}${false}${0}</p>`.markup).toBe('<p>0</p>');
});
