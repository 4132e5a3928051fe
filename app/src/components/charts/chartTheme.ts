import { colors, fonts, typeScale } from '../../constants/theme';

export const CHART_THEME = {
  background: colors.card,
  plotBackground: colors.card,
  grid: colors.divider,
  axis: colors.outline,
  text: colors.secondary,
  mutedText: colors.secondary,
  typography: { fontFamily: fonts.regular, axisLabelSize: typeScale.caption.size },
};
