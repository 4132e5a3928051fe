import { createContext, useImperativeHandle, useMemo, useRef, useState, type ReactElement, type Ref } from 'react';
import { Platform, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { space } from '../constants/theme';

/** A browser's arrow keys scroll only what can take the focus. */
export const keyboardScrolling = Platform.OS === 'web' ? ({ tabIndex: 0 } as const) : {};

/** A whole field, and the part of it that must show when the whole does not fit. */
export type FieldViews = readonly [whole: View | null, part: View | null];

interface Revealing {
  reveal: (field: FieldViews) => void;
  /** Names the field that has the keyboard, which is revealed again whenever the keyboard takes room. */
  follow: (field: FieldViews | undefined) => void;
  /** The height of the tallest thing that can be wholly in view. */
  room?: number;
}

export const RevealContext = createContext<Revealing | undefined>(undefined);

interface ScrollBodyProps extends Pick<ScrollViewProps, 'children' | 'contentContainerStyle'> {
  ref?: Ref<ScrollView | null>;
}

export const edgesOf = (
  view: Pick<View, 'measureInWindow'> | null | undefined,
): Promise<{ y: number; height: number } | undefined> =>
  new Promise((resolve) =>
    view ? view.measureInWindow((_x, y, _width, height) => resolve({ y, height })) : resolve(undefined),
  );

/** The scrolling part of a screen or a sheet. */
const ScrollBody = ({ ref, children, contentContainerStyle }: ScrollBodyProps): ReactElement => {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const isRevealing = useRef(false);
  const followed = useRef<FieldViews>(undefined);
  const [room, setRoom] = useState<number>();
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroll.current, []);

  const actions = useMemo(() => {
    const scrollTo = async ([whole, part]: FieldViews): Promise<void> => {
      const views = [scroll.current?.getNativeScrollRef(), content.current, whole, part];
      const [body, top, ...candidates] = await Promise.all(views.map(edgesOf));
      if (!body || !top) return;
      const field = candidates.find((edges) => edges && edges.height + 2 * space.sm <= body.height) ?? candidates[1];
      if (!field) return;
      const above = field.y - space.sm - body.y;
      const below = above + field.height + 2 * space.sm - body.height;
      const distance = below > 0 ? below : Math.min(above, 0);
      if (distance !== 0) scroll.current?.scrollTo({ y: body.y - top.y + distance, animated: false });
    };
    const reveal = (field: FieldViews): void => {
      // Of several errors that appear together, the first is shown.
      if (isRevealing.current) return;
      isRevealing.current = true;
      setTimeout(() => {
        isRevealing.current = false;
        void scrollTo(field);
      });
    };
    const follow = (field: FieldViews | undefined): void => void (followed.current = field);
    return { reveal, follow };
  }, []);
  const revealing = useMemo(() => ({ ...actions, room }), [actions, room]);

  return (
    <ScrollView
      ref={scroll}
      {...keyboardScrolling}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.fill}
      onLayout={({ nativeEvent }) => {
        const left = nativeEvent.layout.height - 2 * space.sm;
        if (followed.current && left < (room ?? Infinity)) actions.reveal(followed.current);
        setRoom(left);
      }}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <RevealContext value={revealing}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });

export default ScrollBody;
