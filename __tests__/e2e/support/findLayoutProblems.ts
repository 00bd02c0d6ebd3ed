/** Runs in the page, so it must not reference anything outside its own body. */
export function findLayoutProblems(screen: Element): string[] {
  const TOLERANCE = 1;
  const problems: string[] = [];
  const layer = screen.querySelector("[role=dialog]") ?? screen;
  const screenBox = screen.getBoundingClientRect();

  function getLineBoxes(node: Node, start: number, end: number): DOMRect[] {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter((box) => box.width > 0);
  }

  function isScrollView(element: Element): boolean {
    return getComputedStyle(element).overflowY === "auto";
  }

  function exceedsHorizontally(inner: DOMRect, outer: DOMRect): boolean {
    return (
      inner.left < outer.left - TOLERANCE ||
      inner.right > outer.right + TOLERANCE
    );
  }

  function exceedsVertically(inner: DOMRect, outer: DOMRect): boolean {
    return (
      inner.top < outer.top - TOLERANCE ||
      inner.bottom > outer.bottom + TOLERANCE
    );
  }

  function overlaps(first: DOMRect, second: DOMRect): boolean {
    const width =
      Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height =
      Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return width > TOLERANCE && height > TOLERANCE;
  }

  function listAncestors(element: Element): Element[] {
    return element === screen || element.parentElement === null
      ? [element]
      : [element, ...listAncestors(element.parentElement)];
  }

  const texts: { text: string; boxes: DOMRect[]; container: Element }[] = [];
  const walker = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const text = node.textContent ?? "";
    const parent = node.parentElement;
    const boxes = getLineBoxes(node, 0, text.length);
    if (parent === null || boxes.length === 0) {
      continue;
    }
    const ancestors = listAncestors(parent);
    const scrollView = ancestors.find(isScrollView);
    // Ancestors from the scroll view up hide text only until the user scrolls.
    const clippingBoxes = ancestors
      .slice(0, scrollView && ancestors.indexOf(scrollView))
      .filter((ancestor) => getComputedStyle(ancestor).overflowX === "hidden")
      .map((ancestor) => ancestor.getBoundingClientRect());
    const isClipped = boxes.some(
      (box) =>
        exceedsHorizontally(box, screenBox) ||
        clippingBoxes.some(
          (outer) =>
            exceedsHorizontally(box, outer) || exceedsVertically(box, outer),
        ),
    );
    if (isClipped) {
      problems.push(`Clipped: "${text}"`);
    }
    for (const { 0: word, index } of text.matchAll(/[\p{L}\d:]+/gu)) {
      const lineTops = getLineBoxes(node, index, index + word.length).map(
        (box) => Math.round(box.top),
      );
      if (new Set(lineTops).size > 1) {
        problems.push(`Word broken across lines: "${word}"`);
      }
    }
    texts.push({ text, boxes, container: scrollView ?? screen });
  }

  texts.forEach((first, index) => {
    for (const second of texts.slice(index + 1)) {
      if (
        first.container === second.container &&
        first.boxes.some((box) =>
          second.boxes.some((other) => overlaps(box, other)),
        )
      ) {
        problems.push(`Overlapping: "${first.text}" and "${second.text}"`);
      }
    }
  });
  return problems;
}
