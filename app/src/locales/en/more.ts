export const more = {
  title: 'More',
  clinic: 'From your clinic',
  app: 'Your app',
  settingsDetail: 'Units, reminders, account',
} as const;
