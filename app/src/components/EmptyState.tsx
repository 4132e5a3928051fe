import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space, tones } from '../constants/theme';
import Button, { type Action } from './Button';
import Icon, { type IconName } from './Icon';
import Text from './Text';

interface EmptyStateProps {
  icon: IconName;
  message: string;
  hint?: string;
  action?: Action;
}

const EmptyState = ({ icon, message, hint, action }: EmptyStateProps): ReactElement => (
  <View style={styles.empty}>
    <View style={styles.bubble}>
      <Icon name={icon} size={40} color={colors.action} />
    </View>
    <Text variant="heading" centered style={styles.words}>
      {message}
    </Text>
    {!!hint && (
      <Text color="secondary" centered style={styles.words}>
        {hint}
      </Text>
    )}
    {action && <Button {...action} style={styles.button} />}
  </View>
);

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.md, paddingVertical: space.xl, paddingHorizontal: space.sm },
  bubble: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tones.info.fill,
  },
  words: { alignSelf: 'stretch' },
  button: { minWidth: 180, maxWidth: '100%', marginTop: space.xs },
});

export default EmptyState;
