/** Runs in the page. Names the text and controls that cannot be read in full or reached. */
export function layoutFaults() {
  const LEAST_SCROLLING_ROOM = 120;
  const scope = [...document.querySelectorAll('#root, [aria-modal]')].at(-1) ?? document.body;
  const faults = new Set<string>();

  /** What is wrong with a box inside this element, on one axis. */
  function faultOf(box: DOMRect, inside: Element, axis: 'X' | 'Y') {
    const [start, end] = axis === 'X' ? (['left', 'right'] as const) : (['top', 'bottom'] as const);
    for (let frame: Element | null = inside; frame; frame = frame.parentElement) {
      const style = getComputedStyle(frame);
      const overflow = style[`overflow${axis}`];
      if (style.textOverflow === 'ellipsis') return null;
      if (overflow === 'auto' || overflow === 'scroll') {
        const scrolls = axis === 'Y' && frame.scrollHeight > frame.clientHeight + 1;
        return scrolls && frame.clientHeight < LEAST_SCROLLING_ROOM ? 'has no room' : null;
      }
      if (overflow === 'visible' && !frame.matches('[role=button], [role=radio]')) continue;
      const edges = frame.getBoundingClientRect();
      if (box[start] < edges[start] - 2 || box[end] > edges[end] + 2) return 'is cut off';
    }
    return null;
  }

  function check(name: string, box: DOMRect, inside: Element) {
    const fault = faultOf(box, inside, 'X') ?? faultOf(box, inside, 'Y');
    if (fault) faults.add(`"${name}" ${fault}`);
  }

  const isShown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true });

  for (const control of scope.querySelectorAll('input, textarea, [role][tabindex]')) {
    if (!isShown(control) || !control.parentElement) continue;
    const name = control.ariaLabel ?? control.textContent;
    const box = control.getBoundingClientRect();
    check(name, box, control.parentElement);
    if (box.width < 24) faults.add(`"${name}" is squeezed`);
  }

  const texts = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    const parent = text.parentElement;
    if (!parent || !isShown(parent) || parent.matches('textarea')) continue;
    const words = text.textContent?.replace(/http\S+|\S+@\S+/g, (link) => ' '.repeat(link.length));
    for (const { 0: word, index } of words?.matchAll(/[\p{L}\p{M}]+|\d[\d,.]*\d/gu) ?? []) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      check(word, range.getBoundingClientRect(), parent);
      const lines = new Set(Array.from(range.getClientRects(), ({ top }) => Math.round(top)));
      if (lines.size > 1) faults.add(`"${word}" is broken across lines`);
    }
  }
  return [...faults];
}
