import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../constants/theme';
import ScreenHeader, { type ScreenHeaderProps } from './ScreenHeader';
import ScrollBody from './ScrollBody';

export interface ScreenProps extends ScreenHeaderProps {
  /** Stays in view above the keyboard: a form's Save button. */
  footer?: ReactNode;
  /** With false the children fill the screen unpadded, and scroll by themselves. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** The height of whatever covers the foot of the screen: the tab bar, or else the home bar. */
export const useBottomClearance = (): number => {
  const insets = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) ?? insets.bottom;
};

export const useBodyPadding = (hasFooter: boolean): ViewStyle => {
  const clearance = useBottomClearance();
  return {
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.xl + (hasFooter ? 0 : clearance),
  };
};

const Screen = ({ footer, scroll = true, scrollRef, children, ...header }: ScreenProps): ReactElement => {
  const { top, left, right } = useSafeAreaInsets();
  const clearance = useBottomClearance();
  const padding = useBodyPadding(!!footer);
  return (
    // Android draws edge to edge and no longer resizes for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        role="main"
        style={[styles.fill, { paddingTop: top + sizes.badgeStrip, paddingLeft: left, paddingRight: right }]}
      >
        <ScreenHeader {...header} />
        {scroll ? (
          <ScrollBody ref={scrollRef} contentContainerStyle={[styles.body, padding]}>
            {children}
          </ScrollBody>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={[styles.footer, { paddingBottom: clearance + space.md }]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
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
