import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useEffect, useRef, type RefObject } from 'react';
import { useWindowDimensions, type ScrollView, type View } from 'react-native';
import { edgesOf } from '../../components/ScrollBody';
import { msSinceLastTap } from '../../components/taps';
import { space } from '../../constants/theme';

interface OpeningScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** The week and the day's counts, which may scroll away. The notices below them may not. */
  overviewRef: RefObject<View | null>;
  noticesRef: RefObject<View | null>;
  firstOpenRef: RefObject<View | null>;
  /** Call it whenever the page's height changes. */
  reveal: () => void;
}

/** Each `opening` starts at the top, and until the first tap scrolls just far enough to show the dose to take now. */
export const useOpeningScroll = (opening: string): OpeningScroll => {
  const scrollRef = useRef<ScrollView>(null);
  const overviewRef = useRef<View>(null);
  const noticesRef = useRef<View>(null);
  const firstOpenRef = useRef<View>(null);
  const openedAt = useRef(0);
  const floor = useWindowDimensions().height - (useContext(BottomTabBarHeightContext) ?? 0) - space.sm;

  const scroll = async (): Promise<void> => {
    if (!firstOpenRef.current || msSinceLastTap() < performance.now() - openedAt.current) return;
    const views = [scrollRef.current?.getNativeScrollRef(), overviewRef.current, noticesRef.current];
    const [body, overview, notices, dose] = await Promise.all([...views, firstOpenRef.current].map(edgesOf));
    if (!body || !overview || !notices || !dose) return;
    const distance = Math.min(dose.y + dose.height - floor, notices.y - body.y);
    if (distance > 0) scrollRef.current?.scrollTo({ y: body.y - overview.y + distance, animated: false });
  };

  useEffect(() => {
    openedAt.current = performance.now();
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [opening]);

  return { scrollRef, overviewRef, noticesRef, firstOpenRef, reveal: () => void scroll() };
};
