export const reminders = {
  channel: 'Task reminders',
  title: 'Your {{time}} reminder',
  lastOne: 'Please open the app now, so that your reminders keep coming.',
  denied: {
    title: 'Reminders cannot reach you',
    message: 'Notifications are off for this app. Your tasks are still here.',
    action: 'Allow notifications',
  },
  blocked: {
    title: 'Reminders cannot reach you',
    message: 'This browser blocks notifications. Allow them in its settings for this site. Your tasks are still here.',
    action: 'Check again',
  },
  inexact: {
    title: 'Reminders may come late',
    message: 'To be reminded on the minute, allow “Alarms & reminders” for this app.',
    action: 'Allow alarms',
  },
  failed: {
    title: 'Reminders could not be set',
    message: 'Your tasks are still here. Please try again.',
    action: 'Try again',
  },
} as const;
