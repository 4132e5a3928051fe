import { useSyncExternalStore } from 'react';

const USUAL_ROOT_SIZE = 16;

export const textLength = (points: number, maxScale?: number): string => {
  const scaled = `${points / USUAL_ROOT_SIZE}rem`;
  return maxScale === undefined ? scaled : `min(${scaled}, ${points * maxScale}px)`;
};

// No event reports a new root font size, so an element one rem wide is watched instead.
const probe = document.createElement('div');
probe.style.cssText = 'position:fixed;width:1rem;height:1px;visibility:hidden';
document.body.append(probe);

const listeners = new Set<() => void>();
const measure = (): number => probe.getBoundingClientRect().width / USUAL_ROOT_SIZE;
let scale = measure();

new ResizeObserver(() => {
  scale = measure();
  listeners.forEach((listener) => listener());
}).observe(probe);

const subscribe = (listener: () => void): (() => void) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const useTextScale = (): number => useSyncExternalStore(subscribe, () => scale);
