/** Text colours keep a contrast of 4.5 on every grey up to `divider`. A `…Fill` goes under white text only. */
export const colors = {
  page: '#121212',
  card: '#1E1E1E',
  raised: '#2C2C2C',
  divider: '#323232',
  cardBorder: 'rgba(255,255,255,0.07)',
  glassBorder: 'rgba(255,255,255,0.15)',
  highlight: 'rgba(255,255,255,0.16)',
  track: 'rgba(255,255,255,0.12)',
  scrim: 'rgba(0,0,0,0.65)',
  outline: '#7A7A7A',
  text: '#FFFFFF',
  secondary: '#BDBDBD',
  muted: '#999999',
  action: '#409CFF',
  actionFill: '#0072EF',
  danger: '#FF685F',
  dangerFill: '#ED0D00',
  good: '#5CC360',
  fair: '#FFC107',
  low: '#FF8A65',
  cyan: '#00E5FF',
  magenta: '#FF7AFF',
  mint: '#00FFD5',
} as const;

export type ColorName = keyof typeof colors;

/** A status colour: `accent` for icons and arcs, `tint` for a card, `fill` under a pill's `text`. */
export const tones = {
  neutral: { accent: colors.secondary, tint: colors.card, fill: colors.divider, text: '#E0E0E0' },
  info: { accent: colors.action, tint: '#121D2B', fill: '#19324F', text: '#CFE5FF' },
  good: { accent: colors.good, tint: '#162016', fill: '#203A20', text: '#CDE7CD' },
  fair: { accent: colors.fair, tint: '#201E12', fill: '#483B10', text: '#F7E7B6' },
  low: { accent: colors.low, tint: '#201312', fill: '#482218', text: '#F8C2B6' },
  danger: { accent: colors.danger, tint: '#2B1413', fill: '#521C19', text: '#FFD2CF' },
} as const;

export type Tone = keyof typeof tones;

/** Android finds a font by its file name, so each weight is a family and `fontWeight` is never set. */
export const fonts = { regular: 'Inter-Regular', semiBold: 'Inter-SemiBold', bold: 'Inter-Bold' } as const;

export const typeScale = {
  hero: { family: fonts.bold, size: 36, lineHeight: 44 },
  title: { family: fonts.bold, size: 26, lineHeight: 32 },
  figure: { family: fonts.bold, size: 22, lineHeight: 28 },
  heading: { family: fonts.bold, size: 19, lineHeight: 25 },
  strong: { family: fonts.semiBold, size: 17, lineHeight: 24 },
  body: { family: fonts.regular, size: 17, lineHeight: 24 },
  label: { family: fonts.semiBold, size: 15, lineHeight: 21 },
  detail: { family: fonts.regular, size: 15, lineHeight: 21 },
  captionStrong: { family: fonts.semiBold, size: 14, lineHeight: 19 },
  caption: { family: fonts.regular, size: 14, lineHeight: 19 },
} as const;

export type TextVariant = keyof typeof typeScale;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radii = { small: 8, field: 14, card: 16, sheet: 20, capsule: 28, pill: 999 } as const;

export const sizes = { target: 48, dayTarget: 40, control: 54, icon: 24, badgeStrip: 26, column: 480 } as const;

export const opacities = { pressed: 0.6, disabled: 0.45, glow: 0.15 } as const;

export const motion = { ringMs: 700, spring: { damping: 16, stiffness: 180, mass: 0.6 } } as const;
