export const more = {
  title: 'More',
  clinic: 'From your clinic',
  records: 'Your records',
  readings: 'Readings',
  readingsDetail: 'Ketones and glucose',
  daysAway: 'Days away',
  daysAwayDetail: 'Unwell, in hospital or travelling',
  isNew: 'New',
  hasNews: 'Something new from your clinic',
  news: { reports: 'There is a new report.', assessments: 'There is a new score.' },
  app: 'Your app',
  settingsDetail: 'Units, reminders, account',
} as const;
