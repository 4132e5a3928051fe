import { create } from 'zustand';
import type { Tone } from '../constants/theme';
import type { Action } from './Button';

export interface BannerContent {
  message: string;
  /** A `danger` banner stays until it is dismissed. */
  tone?: Tone;
  action?: Action;
}

export const useBanner = create<{ content?: BannerContent; serial: number }>(() => ({ serial: 0 }));

/** How high the showing screen's tab bar, mini player or footer reaches above the keyboard or the window's foot. */
export const useFootHeight = create<number>(() => 0);

/** Shows a message above the tab bar, in place of any earlier one. */
export const showBanner = (content: BannerContent): void =>
  useBanner.setState(({ serial }) => ({ content, serial: serial + 1 }));

export const hideBanner = (): void => useBanner.setState({ content: undefined });

/** Hides a banner that only tells. A failure and an offer to undo stay. */
export const hideNews = (): void => {
  const { tone, action } = useBanner.getState().content ?? {};
  if (tone !== 'danger' && !action) hideBanner();
};
