import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { colors, space, type Tone } from '../constants/theme';
import { tinted } from './Card';
import Icon, { type IconName } from './Icon';
import RowBody, { rowSurface, type RowWords } from './RowBody';
import Tappable from './Tappable';
import { useHasLargeText } from './useHasLargeText';

interface MenuRowProps extends RowWords {
  icon?: IconName;
  iconColor?: string;
  tone?: Tone;
  /** A value or a pill; never a control. */
  trailing?: ReactNode;
  /** Without it the row only informs, and has no arrow. */
  onPress?: () => void;
}

const TIGHT = { gap: 0, paddingLeft: space.md, paddingRight: space.xs };

const MenuRow = ({
  icon,
  iconColor = colors.action,
  tone,
  trailing,
  onPress,
  ...words
}: MenuRowProps): ReactElement => {
  const hasLargeText = useHasLargeText();
  const style = [rowSurface, hasLargeText && TIGHT, tone && tinted(tone)];
  const content = (
    <>
      {icon && !hasLargeText && <Icon name={icon} size={26} color={iconColor} />}
      <RowBody {...words}>{trailing}</RowBody>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Tappable onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-right" color={colors.muted} />
    </Tappable>
  );
};

export default MenuRow;
