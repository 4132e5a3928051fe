import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../constants/theme';
import { useTextScale } from '../device/textSize';
import Icon, { type IconName } from './Icon';
import Text from './Text';

const NARROWEST_TILE = 92;

interface StatTileProps {
  value: string;
  label: string;
  detail?: string;
  icon?: IconName;
  iconColor?: string;
  /** A pill under the words. */
  children?: ReactNode;
}

/** Lays tiles side by side, as many as fit. */
export const TileRow = ({ children }: { children: ReactNode }): ReactElement => (
  <View style={styles.row}>{children}</View>
);

const StatTile = ({ value, label, detail, icon, iconColor = colors.action, children }: StatTileProps): ReactElement => (
  <View accessible style={[styles.tile, { flexBasis: NARROWEST_TILE * useTextScale() }]}>
    {icon && <Icon name={icon} color={iconColor} />}
    <Text variant="figure" centered>
      {value}
    </Text>
    <Text variant="captionStrong" color="secondary" centered>
      {label}
    </Text>
    {!!detail && (
      <Text variant="caption" color="secondary" centered>
        {detail}
      </Text>
    )}
    {!!children && <View style={styles.under}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  under: { maxWidth: '100%' },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
    borderRadius: radii.field,
    backgroundColor: colors.raised,
  },
});

export default StatTile;
