import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, space } from '../constants/theme';
import { useKeyboardHeight } from '../device/keyboard';
import { useReducedMotion } from '../device/reducedMotion';
import IconButton from './IconButton';
import ScrollBody from './ScrollBody';
import { isNewTap, lastTapHeight, tapOf } from './taps';
import Text from './Text';
import { FieldScope, InFooterContext } from './unfinishedFields';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Buttons that stay in view while the body scrolls. */
  footer?: ReactNode;
  /** Only its own buttons close it, and they never lie where the last tap fell. */
  isGrave?: boolean;
  children?: ReactNode;
}

const CLEAR_OF_TAP = 32;
// Until it is measured: two buttons.
const LIKELY_FOOTER_HEIGHT = 160;

const OpenSheet = ({ title, onClose, footer, isGrave, children }: Omit<SheetProps, 'visible'>): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom, useKeyboardHeight());
  // A browser gives the sheet its dialog role and focus only once the fade has ended.
  const still = useReducedMotion() || Platform.OS === 'web';
  const { height } = useWindowDimensions();
  const [tapHeight] = useState(lastTapHeight);
  const [footerHeight, setFooterHeight] = useState(LIKELY_FOOTER_HEIGHT);
  const belowTap = height - (tapHeight ?? 0);
  const isLifted = isGrave && belowTap > 0 && belowTap < bottom + space.lg + footerHeight + CLEAR_OF_TAP;
  const place = isLifted
    ? [styles.lifted, { marginBottom: Math.max(bottom, belowTap + CLEAR_OF_TAP - space.lg) }]
    : { paddingBottom: bottom + space.lg };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      animationType={still ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <View
          style={[styles.outside, { minHeight: insets.top + space.xl }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => !isGrave && isNewTap(tapOf(event)) && onClose()}
        />
        <View testID="sheet" onAccessibilityEscape={onClose} style={[styles.sheet, place]}>
          <View style={styles.header}>
            <Text variant="heading" heading={2} maxScale={1.5} style={styles.title}>
              {title}
            </Text>
            {!isGrave && <IconButton icon="close" color="secondary" label={t('common.close')} onPress={onClose} />}
          </View>
          <ScrollBody contentContainerStyle={styles.body}>{children}</ScrollBody>
          {footer && (
            <View
              testID="footer"
              style={styles.footer}
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              <InFooterContext value>{footer}</InFooterContext>
            </View>
          )}
        </View>
      </View>
    </Modal>
  );
};

const Sheet = ({ visible, ...sheet }: SheetProps): ReactElement | null =>
  visible ? (
    <FieldScope>
      <OpenSheet {...sheet} />
    </FieldScope>
  ) : null;

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  lifted: { paddingBottom: space.lg, borderRadius: radii.sheet },
  header: {
    minHeight: sizes.target + 2 * space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  title: { flex: 1 },
  body: { gap: space.lg, padding: space.gutter },
  footer: { gap: space.sm, paddingTop: space.sm, paddingHorizontal: space.gutter },
});

export default Sheet;
