const CONTROLS = '[role=button], [role=checkbox], [role=radio], [role=tab], [role=switch], [role=link]';

/**
 * Runs in the page. Whatever the last tap opened, closed or moved, any control may now lie under the finger.
 * Each one gets that tap's echo, and the result names what then changed.
 */
const echoOnEveryControl = async (selector) => {
  const first = window.lastClick;
  if (!first?.target.closest(selector)) return [];
  const look = () =>
    [...document.querySelectorAll(`${selector}, [role=dialog], [data-testid^=screen-]`)]
      .filter((node) => !node.closest('[role=status]'))
      .map(
        (node) =>
          `${node.dataset.testid ?? node.role} ${node.ariaChecked} ${node.ariaSelected} ${node.ariaLabel?.replace(/\d+/g, '')}`,
      );
  const before = look();
  const isArrow = (node) => /^(Previous|Next|Earlier|Later|Back 15|Forward 15)/.test(node.closest(selector).ariaLabel);
  for (const node of document.querySelectorAll(selector)) {
    const echo = new MouseEvent('click', {
      bubbles: true,
      cancelable: true,
      clientX: first.clientX,
      clientY: first.clientY,
    });
    Object.defineProperty(echo, 'timeStamp', { value: window.lastClickTime + 200 });
    if (!(isArrow(node) && isArrow(first.target))) node.dispatchEvent(echo);
  }
  await new Promise((resolve) => setTimeout(resolve, 150));
  const after = look();
  return [...before.filter((each) => !after.includes(each)), ...after.filter((each) => !before.includes(each))];
};

export const secondTapFaults = async (page, name) =>
  (await page.evaluate(echoOnEveryControl, CONTROLS)).map((change) => `${name}: a second tap changed “${change}”`);
