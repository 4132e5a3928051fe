import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { colors, sizes } from '../constants/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Screen readers skip icons; the words beside one, or its button's label, carry the meaning. */
const Icon = ({ name, size = sizes.icon, color = colors.text }: IconProps): ReactElement => (
  <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
);

export default Icon;
