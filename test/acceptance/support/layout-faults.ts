/** Runs in the page. Returns a message for each text or control that is clipped, split or too small. */
export function findLayoutFaults() {
  const MIN_SCROLL_HEIGHT = 120;
  const MIN_CONTROL_WIDTH = 24;
  /** A phone number, a word or an amount. */
  const UNBREAKABLE_TOKEN = /\+\d[\d \u00a0]+\d|[\p{L}\p{M}]+|\d[\d,.]*\d/gu;
  const URL_OR_EMAIL = /http\S+|\S+@\S+/g;
  const root = [...document.querySelectorAll('#root, [aria-modal]')].at(-1) ?? document.body;
  const faults = new Set<string>();

  /** Checks `rect` against `parent` and its ancestors, on one axis. */
  function findOverflow(rect: DOMRect, parent: Element, axis: 'X' | 'Y') {
    const [start, end] = axis === 'X' ? (['left', 'right'] as const) : (['top', 'bottom'] as const);
    for (let ancestor: Element | null = parent; ancestor; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      const overflow = style[`overflow${axis}`];
      if (style.textOverflow === 'ellipsis') return null;
      if (overflow === 'auto' || overflow === 'scroll') {
        const scrolls = axis === 'Y' && ancestor.scrollHeight > ancestor.clientHeight + 1;
        const isTooShort = scrolls && ancestor.clientHeight < MIN_SCROLL_HEIGHT;
        return isTooShort ? `is in a scroll view under ${MIN_SCROLL_HEIGHT}px high` : null;
      }
      if (overflow === 'visible' && !ancestor.matches('[role=button], [role=radio]')) continue;
      const bounds = ancestor.getBoundingClientRect();
      if (rect[start] < bounds[start] - 2 || rect[end] > bounds[end] + 2) return 'is clipped';
    }
    return null;
  }

  function checkOverflow(name: string, rect: DOMRect, parent: Element) {
    const fault = findOverflow(rect, parent, 'X') ?? findOverflow(rect, parent, 'Y');
    if (fault) faults.add(`"${name}" ${fault}`);
  }

  const isVisible = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true });

  for (const control of root.querySelectorAll('input, textarea, [role][tabindex]')) {
    if (!isVisible(control) || !control.parentElement) continue;
    const name = control.ariaLabel ?? control.textContent;
    const rect = control.getBoundingClientRect();
    checkOverflow(name, rect, control.parentElement);
    if (rect.width < MIN_CONTROL_WIDTH)
      faults.add(`"${name}" is under ${MIN_CONTROL_WIDTH}px wide`);
    if (control.matches('textarea') && control.scrollHeight > control.clientHeight + 1) {
      faults.add(`"${name}" hides some of its lines`);
    }
  }

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const parent = node.parentElement;
    if (!parent || !isVisible(parent) || parent.matches('textarea')) continue;
    const text = node.textContent?.replace(URL_OR_EMAIL, (match) => ' '.repeat(match.length));
    for (const { 0: token, index } of text?.matchAll(UNBREAKABLE_TOKEN) ?? []) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + token.length);
      checkOverflow(token, range.getBoundingClientRect(), parent);
      const lineTops = new Set(Array.from(range.getClientRects(), ({ top }) => Math.round(top)));
      if (lineTops.size > 1) faults.add(`"${token}" is broken across lines`);
    }
  }
  return [...faults];
}
