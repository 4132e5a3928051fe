import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { colors, radii, sizes, space, tones } from '../constants/theme';
import { useKeyboardHeight } from '../device/keyboard';
import { Notifier } from '../device/notifier';
import { useAnnouncement } from './announce';
import { hideBanner, useBanner, useFootHeight, type BannerContent } from './banner';
import Button from './Button';
import Icon from './Icon';
import { TONE_ICONS } from './Notice';
import { isNewTap, tapOf, type Tap } from './taps';
import Text from './Text';

const UNTIL_DISMISSED = 0;

const displayMs = ({ message, tone, action }: BannerContent): number =>
  tone === 'danger' ? UNTIL_DISMISSED : (action ? 12_000 : 5_000) + message.length * 80;

const Message = ({ message, tone = 'info', action }: BannerContent): ReactElement => (
  <View style={styles.message}>
    <Icon name={TONE_ICONS[tone]} color={tones[tone].accent} />
    <Text maxScale={1.5} style={styles.grow}>
      {message}
    </Text>
    {!action && <Icon name="close" color={colors.secondary} />}
  </View>
);

/** The notifier makes its whole content one button that dismisses it, so the action stands beside it. */
const Banner = ({ content }: { content: BannerContent }): ReactElement => {
  const touch = useRef<Tap>(undefined);
  useAnnouncement(content.message);

  const noteTouch = (event: GestureResponderEvent): boolean => {
    touch.current = tapOf(event);
    return false;
  };
  const { action, tone = 'info' } = content;
  return (
    <View style={[styles.banner, { borderColor: tones[tone].accent }]}>
      {/* The notifier does not say where it was tapped. */}
      <View style={styles.grow} onStartShouldSetResponderCapture={noteTouch}>
        <Notifier
          durationMs={displayMs(content)}
          onPress={() => isNewTap(touch.current ?? tapOf()) && hideBanner()}
          onTimeUp={hideBanner}
        >
          <Message {...content} />
        </Notifier>
      </View>
      {action && (
        <Button
          variant="link"
          label={action.label}
          style={styles.action}
          onPress={() => {
            hideBanner();
            action.onPress();
          }}
        />
      )}
    </View>
  );
};

/** It has no label, since TalkBack would read that in place of the message. */
const BannerHost = (): ReactElement => {
  const { content, serial } = useBanner();
  const bottom = useKeyboardHeight() + useFootHeight() + space.sm;
  return (
    <View role="status" aria-live="polite" testID="banners" style={[styles.host, { bottom }]}>
      {content && <Banner key={serial} content={content} />}
    </View>
  );
};

const styles = StyleSheet.create({
  host: { position: 'absolute', left: space.gutter, right: space.gutter },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.raised,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  message: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: sizes.control, padding: space.md },
  grow: { flex: 1 },
  action: { maxWidth: '45%', paddingHorizontal: space.lg },
});

export default BannerHost;
