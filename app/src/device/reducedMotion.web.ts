const isReduced = matchMedia('(prefers-reduced-motion: reduce)').matches;

/** The same answer as Reanimated's, which the sign-in form would otherwise have to load whole. */
export const useReducedMotion = (): boolean => isReduced;
