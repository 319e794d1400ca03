// These run inside the page.

export function controlsUnder44() {
  return [
    ...document.querySelectorAll('button, select, [role=tab], [role=switch]'),
  ]
    .filter(control => {
      const {width, height} = control.getBoundingClientRect();
      return width > 0 && Math.min(width, height) < 44;
    })
    .map(control => control.ariaLabel);
}

/** Words that are split over two lines, or that run off the window's sides. */
export function brokenWords() {
  const broken = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    for (const {0: word, index} of texts.currentNode.data.matchAll(/[\w:]+/g)) {
      const range = new Range();
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      const [box, secondLine] = range.getClientRects();
      if (secondLine || box?.left < 0 || box?.right > innerWidth) {
        broken.push(word);
      }
    }
  }
  return broken;
}
