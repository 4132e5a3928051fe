import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from './IconButton';
import Text from './Text';
import { useHasLargeText } from './useHasLargeText';

interface PagerProps {
  title: string;
  /** Stays between the arrows in large text, and grows only by half. Any other title then stands above them. */
  short?: boolean;
  labels: [earlier: string, later: string];
  hasEarlier: boolean;
  hasLater: boolean;
  onStep: (step: -1 | 1) => void;
}

/** What is shown, between arrows to the one before and the one after. */
const Pager = ({ title, short, labels, hasEarlier, hasLater, onStep }: PagerProps): ReactElement => {
  const isAbove = useHasLargeText() && !short;
  const words = (
    <Text
      variant="strong"
      centered
      maxScale={short ? 1.5 : undefined}
      aria-live="polite"
      style={isAbove ? styles.above : styles.between}
    >
      {title}
    </Text>
  );
  return (
    <View style={styles.pager}>
      {isAbove && words}
      <IconButton repeats icon="chevron-left" label={labels[0]} disabled={!hasEarlier} onPress={() => onStep(-1)} />
      {!isAbove && words}
      <IconButton repeats icon="chevron-right" label={labels[1]} disabled={!hasLater} onPress={() => onStep(1)} />
    </View>
  );
};

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-around' },
  between: { flex: 1 },
  above: { width: '100%' },
});

export default Pager;
