import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { space } from '../constants/theme';
import { cardSurface } from './Card';
import Text from './Text';

export interface RowWords {
  label: string;
  detail?: string;
  /** Pills under the words. */
  under?: ReactNode;
}

export const rowSurface: ViewStyle = {
  ...cardSurface,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.md,
  minHeight: 60,
  paddingHorizontal: space.lg,
  paddingVertical: space.md,
};

/** A row's words. Its children stand after them, or under them when they do not fit. */
const RowBody = ({ label, detail, under, children }: RowWords & { children?: ReactNode }): ReactElement => (
  <View style={styles.body}>
    <View style={styles.words}>
      <Text variant="strong">{label}</Text>
      {!!detail && (
        <Text variant="detail" color="secondary">
          {detail}
        </Text>
      )}
      {!!under && <View style={styles.under}>{under}</View>}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  words: { flexGrow: 1, flexShrink: 1 },
  under: { paddingTop: space.sm },
});

export default RowBody;
