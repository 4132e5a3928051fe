import type { LocalDate } from '@protocol/core/calendar';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { SwipedAsideContext } from '../../components/Tappable';
import { styles } from './styles';

const STARTS_AFTER = 20;
const TURNS_AFTER = 90;
const FLICK_SPEED = 700;
const SLIDE = { distance: 80, ms: 200 };
const CLICK_ENDS_MS = 100;

interface SliderProps {
  /** A later one slides in from the right, and an earlier one from the left. */
  page: LocalDate;
  onStep: (step: 1 | -1) => void;
  children: ReactNode;
}

/** Turns to the next or the previous page on a sideways drag, and leaves up and down to the scroll view. */
const Slider = ({ page, onStep, children }: SliderProps): ReactElement => {
  const offset = useSharedValue(0);
  const [isDragging, setIsDragging] = useState(false);
  const shown = useRef(page);

  useEffect(() => {
    if (page === shown.current) return;
    const start = page > shown.current ? SLIDE.distance : -SLIDE.distance;
    offset.set(withSequence(withTiming(start, { duration: 0 }), withTiming(0, { duration: SLIDE.ms })));
    shown.current = page;
  }, [page, offset]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-STARTS_AFTER, STARTS_AFTER])
    .failOffsetY([-STARTS_AFTER, STARTS_AFTER])
    .onStart(() => setIsDragging(true))
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, isFinished) => {
      offset.set(withTiming(0, { duration: SLIDE.ms }));
      if (isFinished && (Math.abs(translationX) > TURNS_AFTER || Math.abs(velocityX) > FLICK_SPEED)) {
        onStep((translationX || velocityX) < 0 ? 1 : -1);
      }
      // A browser follows a mouse drag with a click, which must not tick the row under it.
      setTimeout(() => setIsDragging(false), CLICK_ENDS_MS);
    });
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View style={styles.slider}>
      <GestureDetector gesture={drag} touchAction="pan-y">
        <Animated.View style={moved}>
          <SwipedAsideContext value={isDragging}>{children}</SwipedAsideContext>
        </Animated.View>
      </GestureDetector>
    </View>
  );
};

export default Slider;
