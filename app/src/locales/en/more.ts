export const more = {
  title: 'More',
  settingsDetail: 'Units and your account',
} as const;
