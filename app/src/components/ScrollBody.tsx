import { createContext, useCallback, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { Platform, ScrollView, type ScrollViewProps, type View } from 'react-native';
import { space } from '../constants/theme';

/** A browser's arrow keys scroll only what can take the focus. */
export const keyboardScrolling = Platform.OS === 'web' ? ({ tabIndex: 0 } as const) : {};

/** Scrolls a field into view, so that Save never seems to do nothing while an error lies off the screen. */
export const RevealContext = createContext<((field: View) => void) | undefined>(undefined);

interface ScrollBodyProps extends Pick<ScrollViewProps, 'children' | 'contentContainerStyle'> {
  ref?: Ref<ScrollView | null>;
}

/** The scrolling part of a screen or a sheet. */
const ScrollBody = ({ ref, children, contentContainerStyle }: ScrollBodyProps): ReactElement => {
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);
  const isRevealing = useRef(false);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroll.current, []);

  const reveal = useCallback((field: View): void => {
    // Of several errors that appear together, the first is shown.
    if (isRevealing.current) return;
    isRevealing.current = true;
    setTimeout(() => {
      isRevealing.current = false;
      scroll.current?.getNativeScrollRef()?.measureInWindow((_left, bodyTop, _bodyWidth, bodyHeight) =>
        field.measureInWindow((_x, top, _width, height) => {
          const above = top - space.sm - bodyTop;
          const below = top + height + space.sm - (bodyTop + bodyHeight);
          const distance = below > 0 ? below : Math.min(above, 0);
          if (distance !== 0) scroll.current?.scrollTo({ y: offset.current + distance, animated: false });
        }),
      );
    });
  }, []);

  return (
    <ScrollView
      ref={scroll}
      {...keyboardScrolling}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentContainerStyle}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
      }}
    >
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
};

export default ScrollBody;
