import { createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';

export const InButtonRowContext = createContext(false);

/** Buttons side by side, or one above another when they do not fit. */
const ButtonRow = ({ children }: { children: ReactNode }): ReactElement => (
  <View style={styles.row}>
    <InButtonRowContext value>{children}</InButtonRowContext>
  </View>
);

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });

export default ButtonRow;
