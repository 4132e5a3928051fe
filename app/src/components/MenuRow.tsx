import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../constants/theme';
import { cardSurface } from './Card';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';
import Text from './Text';

interface MenuRowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  iconColor?: string;
  /** A value or a pill; never a control. */
  trailing?: ReactNode;
  /** Without it the row only informs, and has no arrow. */
  onPress?: () => void;
}

const MenuRow = ({ label, detail, icon, iconColor = colors.action, trailing, onPress }: MenuRowProps): ReactElement => {
  const content = (
    <>
      {icon && <Icon name={icon} size={26} color={iconColor} />}
      <View style={styles.body}>
        <View style={styles.words}>
          <Text variant="strong">{label}</Text>
          {!!detail && (
            <Text variant="detail" color="secondary">
              {detail}
            </Text>
          )}
        </View>
        {trailing}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-right" color={colors.muted} />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: {
    ...cardSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 60,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  words: { flexGrow: 1, flexShrink: 1 },
});

export default MenuRow;
