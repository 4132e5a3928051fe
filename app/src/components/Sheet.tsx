import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, space } from '../constants/theme';
import { useKeyboardHeight } from '../device/keyboard';
import IconButton from './IconButton';
import ScrollBody from './ScrollBody';
import Text from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Buttons that stay in view while the body scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

const Sheet = ({ visible, title, onClose, footer, children }: SheetProps): ReactElement | null => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom, useKeyboardHeight());
  // A browser gives the sheet its dialog role and focus only once the fade has ended.
  const still = useReducedMotion() || Platform.OS === 'web';
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={still ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <View
          style={[styles.outside, { minHeight: insets.top + space.xl }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          testID="sheet"
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: bottom + space.lg }]}
        >
          <View style={styles.header}>
            <Text variant="heading" heading={2} maxScale={1.5} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" color="secondary" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollBody contentContainerStyle={styles.body}>{children}</ScrollBody>
          {footer && (
            <View testID="footer" style={styles.footer}>
              {footer}
            </View>
          )}
        </View>
      </View>
    </Modal>
  );
};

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
  header: {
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
