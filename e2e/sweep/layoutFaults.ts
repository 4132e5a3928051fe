/**
 * Runs in the page, so it uses nothing from outside itself. Gives a line for each piece of text that is cut off,
 * spills out of its box, lies on other text, or cannot be scrolled clear of the tab bar and the mini player.
 */
export const layoutFaults = async () => {
  const SLACK = 1.5;
  const LONGEST_UNBROKEN_WORD = 12;
  const LONGEST_FIGURE = 6;
  const SPARE_IN_INPUT = 8;
  const LEAST_ROOM = 120;
  const faults = new Set();

  const frame = () => new Promise(requestAnimationFrame);
  const isShown = (node) => node.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  const shown = (selector) => [...document.querySelectorAll(selector)].filter(isShown);
  const boxOf = (node) => node.getBoundingClientRect();
  const holds = (outer, { left, right }) => left >= outer.left - SLACK && right <= outer.right + SLACK;
  const holdsTall = (outer, { top, bottom }) => top >= outer.top - SLACK && bottom <= outer.bottom + SLACK;
  const overlap = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK;
  const scrolls = (node) => /auto|scroll/.test(getComputedStyle(node).overflowY) && node.tagName === 'DIV';
  const ancestors = (node) => (node && node !== document.body ? [node, ...ancestors(node.parentElement)] : []);

  const dialog = shown('[role=dialog]').at(-1);
  const screen = dialog ?? shown('[role=main]').findLast((node) => !node.closest('[aria-hidden=true]'));
  const covers = dialog ? [] : shown('[role=navigation]').filter((node) => !node.closest('[aria-hidden=true]'));
  const badges = dialog ? [] : shown('[data-testid=sync-badge], [aria-label=Messages]');
  const body = [...screen.querySelectorAll('div')].find(scrolls);

  const settle = async () => {
    const picture = () => [...screen.querySelectorAll('div')].reduce((sum, node) => sum + boxOf(node).bottom, 0);
    for (let [last, still] = [NaN, 0]; still < 3;) {
      await frame();
      const now = picture();
      [last, still] = [now, now === last ? still + 1 : 0];
    }
  };

  // A line's box is taller than its letters, so only its middle counts.
  const linesOf = (text, from = 0, to = text.length) => {
    const range = new Range();
    range.setStart(text, from);
    range.setEnd(text, to);
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ left, right, top, bottom, height }) => ({
        left,
        right,
        top: top + height / 5,
        bottom: bottom - height / 5,
      }));
  };

  const textsIn = (root) => {
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const texts = [];
    while (walker.nextNode()) {
      const { currentNode: text } = walker;
      if (text.data.trim() && isShown(text.parentElement) && !text.parentElement.closest('textarea')) {
        const name = /[\p{L}\p{N}]/u.test(text.data) ? `“${text.data.slice(0, 40)}”` : 'an icon';
        const lines = [...text.data.matchAll(/\S+/g)].map(({ 0: word, index }) => {
          const pieces = linesOf(text, index, index + word.length);
          return { word, pieces };
        });
        texts.push({ name, holder: text.parentElement, words: lines, lines: lines.flatMap(({ pieces }) => pieces) });
      }
    }
    return texts;
  };

  const checkText = ({ name, holder, words, lines }) => {
    // An excerpt is meant to end in an ellipsis; a tap on it opens the whole.
    if (holder.closest('[data-testid=excerpt]')) return;
    for (const { word, pieces } of words) {
      const isPlain = /^[\p{L}\p{N}]+\p{P}?$/u.test(word) && word.length <= LONGEST_UNBROKEN_WORD;
      if (isPlain && pieces.length > 1) faults.add(`“${word}” is broken across lines`);
    }
    let isScrolled = false;
    for (const node of [...ancestors(holder), document.body]) {
      const style = getComputedStyle(node);
      const isClipping = style.overflowX !== 'visible';
      const isDrawn = style.backgroundColor !== 'rgba(0, 0, 0, 0)' || node.matches('button, [tabindex]');
      isScrolled ||= scrolls(node);
      const box = boxOf(node);
      if ((isClipping || isDrawn) && !lines.every((line) => holds(box, line) && (isScrolled || holdsTall(box, line)))) {
        faults.add(`${name} ${isClipping ? 'is cut off' : 'spills out of its box'}`);
        return;
      }
    }
  };

  const checkOverlaps = (texts) =>
    texts.forEach((text, index) => {
      const other = texts.slice(0, index).find(({ lines }) => lines.some((a) => text.lines.some((b) => overlap(a, b))));
      if (other) faults.add(`${text.name} lies on ${other.name}`);
    });

  const check = () => {
    const texts = textsIn(screen);
    const scrolled = texts.filter(({ holder }) => body?.contains(holder));
    const fixed = [...texts.filter((text) => !scrolled.includes(text)), ...covers.flatMap(textsIn)];
    const floating = badges.flatMap(textsIn);
    [...scrolled, ...fixed, ...floating].forEach(checkText);
    const isWhole = ({ holder }) => !holder.closest('[data-testid=excerpt]');
    checkOverlaps(scrolled.filter(isWhole));
    checkOverlaps([...fixed, ...floating].filter(isWhole));
    return texts;
  };

  await settle();
  if (body) {
    const foot = Math.min(boxOf(body).bottom, ...covers.map((cover) => boxOf(cover).top));
    if (body.scrollHeight > body.clientHeight && foot - boxOf(body).top < LEAST_ROOM) {
      faults.add('the header and the footer leave too little room');
    }
    body.scrollTop = 0;
    await settle();
  }
  let texts = check();
  // A long list draws more rows as it is scrolled.
  for (let turn = 0; body && turn < 8 && body.scrollTop + body.clientHeight < body.scrollHeight - SLACK; turn++) {
    body.scrollTop = body.scrollHeight;
    await settle();
    if (body.scrollTop + body.clientHeight >= body.scrollHeight - SLACK) texts = check();
  }
  for (const cover of covers) {
    const hidden = texts.find(({ lines }) => lines.some((line) => line.bottom > boxOf(cover).top + SLACK));
    if (hidden) faults.add(`${hidden.name} stays under the tab bar or the mini player`);
  }
  for (const control of screen.querySelectorAll('button, input, textarea, [role=checkbox], [role=radio], [role=tab]')) {
    if (isShown(control) && !holds(boxOf(document.body), boxOf(control))) {
      faults.add(`“${control.ariaLabel ?? control.textContent}” reaches past the edge`);
    }
  }
  // A long text may scroll inside its field, but a measurement or a code must show whole.
  for (const { value, scrollWidth, clientWidth } of screen.querySelectorAll('input')) {
    if (value.length <= LONGEST_FIGURE && scrollWidth > clientWidth + SLACK) faults.add(`“${value}” is cut off`);
  }
  // The parts of a date or a time cannot be measured, but a copy left to find its own width can.
  for (const input of screen.querySelectorAll('input[type=date], input[type=time]')) {
    const copy = document.body.appendChild(input.cloneNode());
    if (copy.offsetWidth > input.offsetWidth + SPARE_IN_INPUT) faults.add(`“${input.ariaLabel}” is cut off`);
    copy.remove();
  }
  if (body) body.scrollTop = 0;
  return [...faults];
};
