/**
 * Runs in the page, so it uses nothing from module scope. Lists clipped text, overlapping text,
 * and controls that are unlabelled, smaller than 44 pt or impossible to reach by scrolling.
 * The pannable map (`data-fixed-text`) is exempt: the list offers the same features.
 */
export function findLayoutProblems() {
  const TOLERANCE = 1.5;
  // A toast may cover content, because it can be dismissed.
  const TOAST_SELECTOR = '[role=alert]';
  const CONTROL_SELECTOR =
    'button, a, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';
  const scope =
    [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.querySelector('#root');
  const problems: string[] = [];

  const isAudited = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest('[aria-hidden=true], [inert], [data-fixed-text], svg');
  const getAncestors = (element: Element): Element[] =>
    element.parentElement ? [element, ...getAncestors(element.parentElement)] : [element];
  const isScrollable = (overflow: string) => /auto|scroll/.test(overflow);

  function collectTexts() {
    const texts = [];
    const walker = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const { parentElement: element, textContent } = walker.currentNode;
      if (!textContent.trim() || !isAudited(element)) continue;
      // Measured word by word, because a space at the end of a line may hang outside its box.
      const rectangles = [...textContent.matchAll(/\S+/g)].flatMap((word) => {
        const range = new Range();
        range.setStart(walker.currentNode, word.index);
        range.setEnd(walker.currentNode, word.index + word[0].length);
        // The em box is taller than the glyphs, so its top and bottom are trimmed.
        return [...range.getClientRects()].map(
          ({ x, y, width, height }) => new DOMRect(x, y + height * 0.15, width, height * 0.7),
        );
      });
      const scroller = getAncestors(element).find((ancestor) =>
        isScrollable(getComputedStyle(ancestor).overflow),
      );
      const layer = element.closest(TOAST_SELECTOR) ?? scroller;
      texts.push({ content: textContent, element, rectangles, layer });
    }
    return texts;
  }

  function isClipped(
    { element, rectangles },
    overflowProperty: string,
    start: string,
    end: string,
  ) {
    for (const ancestor of getAncestors(element)) {
      const overflow = getComputedStyle(ancestor)[overflowProperty];
      if (isScrollable(overflow)) return false;
      if (overflow === 'visible' && !ancestor.matches(CONTROL_SELECTOR)) continue;
      const box = ancestor.getBoundingClientRect();
      const isOutside = (rectangle) =>
        rectangle[start] < box[start] - TOLERANCE || rectangle[end] > box[end] + TOLERANCE;
      if (rectangles.some(isOutside)) return true;
    }
    return false;
  }

  const isIntersecting = (first: DOMRect, second: DOMRect) =>
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE;

  function isReachable(control: Element) {
    control.scrollIntoView({ block: 'center', inline: 'center', behavior: 'instant' });
    const { x, y, width, height } = control.getBoundingClientRect();
    const topElement = document
      .elementsFromPoint(x + width / 2, y + height / 2)
      .find((element) => control.contains(element) || !element.closest(TOAST_SELECTOR));
    return control.contains(topElement ?? null);
  }

  const texts = collectTexts();
  texts.forEach((text, index) => {
    if (
      isClipped(text, 'overflowX', 'left', 'right') ||
      isClipped(text, 'overflowY', 'top', 'bottom')
    ) {
      problems.push(`Clipped text: ${text.content}`);
    }
    for (const other of texts.slice(index + 1).filter(({ layer }) => layer === text.layer)) {
      if (
        text.rectangles.some((first) =>
          other.rectangles.some((second) => isIntersecting(first, second)),
        )
      ) {
        problems.push(`Overlapping text: ${text.content} / ${other.content}`);
      }
    }
  });

  for (const control of [...scope.querySelectorAll(CONTROL_SELECTOR)].filter(isAudited)) {
    const name = control.ariaLabel || control.textContent.trim();
    const { width, height } = control.getBoundingClientRect();
    if (!name) problems.push(`Unlabelled control: ${control.localName}`);
    if (Math.round(Math.min(width, height)) < 44) problems.push(`Small control: ${name}`);
    if (control.ariaDisabled !== 'true' && !isReachable(control))
      problems.push(`Unreachable control: ${name}`);
  }
  return problems;
}
