import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '../../../components';

interface PagerProps {
  title: string;
  labels: [earlier: string, later: string];
  hasEarlier: boolean;
  hasLater: boolean;
  onStep: (step: -1 | 1) => void;
}

const Pager = ({ title, labels, hasEarlier, hasLater, onStep }: PagerProps): ReactElement => (
  <View style={styles.pager}>
    <IconButton icon="chevron-left" label={labels[0]} disabled={!hasEarlier} onPress={() => onStep(-1)} />
    <Text variant="strong" centered aria-live="polite" style={styles.title}>
      {title}
    </Text>
    <IconButton icon="chevron-right" label={labels[1]} disabled={!hasLater} onPress={() => onStep(1)} />
  </View>
);

const styles = StyleSheet.create({ pager: { flexDirection: 'row', alignItems: 'center' }, title: { flex: 1 } });

export default Pager;
