import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../constants/theme';
import Tappable from './Tappable';
import Text from './Text';
import { useLineRoom } from './useHasLargeText';

interface TextTabsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Segments wrap when they do not fit, so that none hides off the edge. */
const TextTabs = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: TextTabsProps<Value>): ReactElement => {
  const { line, letter } = useLineRoom();
  const inPairs = options.length > 3 && options.map((option) => option.label).join(' ').length * letter > line;
  return (
    <View role="tablist" aria-label={label} style={styles.tabs}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, inPairs && styles.half, selected && styles.selected]}
          >
            <Text variant="label" color={selected ? 'text' : 'secondary'} centered>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 3,
    borderBottomColor: colors.divider,
  },
  half: { minWidth: '40%' },
  selected: { borderBottomColor: colors.action },
});

export default TextTabs;
