import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, tones, type Tone } from '../constants/theme';
import { useAnnouncement } from './announce';
import Button, { type Action } from './Button';
import Card from './Card';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import { useHasLargeText } from './useHasLargeText';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  good: 'check-circle-outline',
  fair: 'alert-outline',
  low: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  /** A `danger` notice interrupts a screen reader. */
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  /** Further buttons or text. */
  children?: ReactNode;
}

const Notice = ({ message, title, tone = 'info', icon, action, children }: NoticeProps): ReactElement => {
  const hasLargeText = useHasLargeText();
  const urgent = tone === 'danger';
  useAnnouncement(urgent ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <Card tone={tone}>
      <View
        role={urgent ? 'alert' : undefined}
        aria-live={urgent ? 'assertive' : 'polite'}
        style={hasLargeText ? styles.stack : styles.row}
      >
        <Icon name={icon ?? TONE_ICONS[tone]} color={tones[tone].accent} />
        <View style={styles.words}>
          {!!title && <Text variant="strong">{title}</Text>}
          <Text>{message}</Text>
        </View>
      </View>
      {action && <Button variant="secondary" {...action} />}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  stack: { gap: space.xs },
  words: { flexShrink: 1, gap: space.xs },
});

export default Notice;
