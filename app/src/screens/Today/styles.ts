import { StyleSheet } from 'react-native';
import { cardSurface } from '../../components';
import { colors, radii, sizes, space } from '../../constants/theme';

export const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: 2 },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  // It clips at the screen's edge and not at the gutter, so a page slides right off.
  slider: { overflow: 'hidden', marginHorizontal: -space.gutter, paddingHorizontal: space.gutter },
  week: { marginTop: -space.sm, marginBottom: -space.xs },
  dayCell: {
    flex: 1,
    alignItems: 'center',
    minWidth: sizes.dayTarget,
    paddingVertical: space.xs,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosenDay: { backgroundColor: colors.raised, borderColor: colors.outline },
  dayMark: { minHeight: 20, justifyContent: 'center' },
  banner: { gap: 0, paddingTop: space.md, paddingBottom: 0 },
  day: { gap: space.md },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    paddingRight: space.md,
  },
  summaryWords: { flex: 1, gap: space.xs },
  quickAdd: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  shortcut: {
    ...cardSurface,
    flexGrow: 1,
    minWidth: 66,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radii.field,
  },
  twoToARow: { minWidth: '45%' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  stripe: { alignSelf: 'stretch', width: 6 },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
    paddingLeft: space.md,
  },
  // A count that only just fits beside a heading would wrap at the next tick, and move the rows.
  ownLine: { width: '100%' },
  status: { flexGrow: 1, flexShrink: 1 },
  largeStatus: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingRight: space.xs },
  largeOptions: { position: 'absolute', top: space.xs, right: 0 },
  besideOptions: { paddingRight: sizes.target },
});
