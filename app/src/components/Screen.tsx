import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useRoute } from '@react-navigation/native';
import { useCallback, useContext, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../constants/theme';
import { useKeyboardHeight } from '../device/keyboard';
import { useFootHeight } from './banner';
import ScreenHeader, { type ScreenHeaderProps } from './ScreenHeader';
import ScrollBody from './ScrollBody';
import { FieldScope, InFooterContext } from './unfinishedFields';

export interface ScreenProps extends ScreenHeaderProps {
  /** Stays in view above the keyboard: a form's Save button. */
  footer?: ReactNode;
  /** Stays in view under the title. */
  pinned?: ReactNode;
  /** With false the children fill the screen unpadded, and scroll by themselves. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** The height of whatever covers the foot of the screen: the tab bar, or else the home bar. The keyboard hides both. */
const useBottomClearance = (): number => {
  const insets = useSafeAreaInsets();
  const covered = useContext(BottomTabBarHeightContext) ?? insets.bottom;
  return Math.max(0, covered - useKeyboardHeight());
};

export const useBodyPadding = (hasFooter: boolean): ViewStyle => {
  const clearance = useBottomClearance();
  return {
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.xl + (hasFooter ? 0 : clearance),
  };
};

const Screen = ({ footer, pinned, scroll = true, scrollRef, children, ...header }: ScreenProps): ReactElement => {
  const { top, left, right } = useSafeAreaInsets();
  const clearance = useBottomClearance();
  const padding = useBodyPadding(!!footer);
  const [footerHeight, setFooterHeight] = useState(0);
  const footHeight = footer ? footerHeight : clearance;
  useFocusEffect(useCallback(() => useFootHeight.setState(footHeight), [footHeight]));
  return (
    <FieldScope>
      <View testID={`screen-${useRoute().name}`} style={[styles.screen, { paddingBottom: useKeyboardHeight() }]}>
        <View
          role="main"
          style={[styles.fill, { paddingTop: top + sizes.badgeStrip, paddingLeft: left, paddingRight: right }]}
        >
          <ScreenHeader {...header} />
          {pinned}
          {scroll ? (
            <ScrollBody ref={scrollRef} contentContainerStyle={[styles.body, padding]}>
              {children}
            </ScrollBody>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && (
            <View
              testID="footer"
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              style={[styles.footer, { paddingBottom: clearance + space.md }]}
            >
              <InFooterContext value>{footer}</InFooterContext>
            </View>
          )}
        </View>
      </View>
    </FieldScope>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  body: { flexGrow: 1, gap: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
});

export default Screen;
