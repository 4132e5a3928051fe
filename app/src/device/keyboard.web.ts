import { create } from 'zustand';

const useCoveredHeight = create<number>(() => 0);

const measure = (view: VisualViewport): void =>
  // Pinching to zoom also leaves part of the page out of view.
  useCoveredHeight.setState(
    view.scale === 1 ? Math.max(0, Math.floor(document.body.clientHeight - view.height - view.offsetTop)) : 0,
  );

for (const event of ['resize', 'scroll']) {
  visualViewport?.addEventListener(event, ({ target }) => measure(target as VisualViewport));
}

/** Safari lays its keyboard over the page. Chrome shrinks the page instead, and then this stays 0. */
export const useKeyboardHeight = (): number => useCoveredHeight();
