import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Icon, Text, useHasLargeText, type IconName } from '../../components';
import { tones, type Tone } from '../../constants/theme';
import { styles } from './styles';

interface PromptProps {
  icon: IconName;
  message: string;
  tone: Tone;
  /** Its buttons. */
  children: ReactNode;
}

/** A notice of one line, which leaves the doses in view. */
const Prompt = ({ icon, message, tone, children }: PromptProps): ReactElement => {
  const hasLargeText = useHasLargeText();
  return (
    <Card tone={tone} style={styles.prompt}>
      <View aria-live="polite" style={[styles.promptWords, hasLargeText && styles.ownLine]}>
        {!hasLargeText && <Icon name={icon} size={22} color={tones[tone].accent} />}
        <Text variant="detail" style={styles.grow}>
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
};

export default Prompt;
