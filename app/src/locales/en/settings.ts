export const settings = {
  title: 'Settings',
  glucoseUnit: 'Glucose unit',
  glucoseUnitHint: 'Choose the unit that your meter shows. Ketones are always in mmol/L.',
  bedtime: 'Bedtime',
  bedtimeHint: 'Meals within 3 h of it get a warning. Meals already logged keep their result.',
  reminders: 'Reminders',
  remindersHint: 'For this device only.',
  zone: {
    title: 'Time zone',
    search: 'Search',
    searchHint: 'Type the nearest large city, such as Chicago.',
    current: 'In use',
    device: 'This device’s zone',
    noMatch: 'No time zone has that name',
    noMatchHint: 'Try a larger city nearby, or a continent such as Europe.',
    changed: 'Your days and reminders now follow {{zone}} time.',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account for good?',
    message:
      'All your tasks, meals, readings, journals, reports and files will be erased, and every device will be signed out. This cannot be undone.',
    confirm: 'Delete everything',
    cancel: 'Keep my account',
    done: 'Your account has been deleted.',
    offline: 'The server could not be reached, so the deletion is not confirmed. Go online, then try again.',
    expired: 'Your account was not deleted. Sign in again on Today, then try again.',
    failed: 'The deletion did not finish. Please try again.',
  },
  account: 'Account',
  signedInAs: 'Signed in as {{email}}',
  signOut: 'Sign out',
  signOutHint:
    'There is no need to sign out. If you do, this device has no records or reminders until you sign in again.',
  signOutFailed: 'Signing out did not finish. Please try again.',
  offline: {
    title: 'Sign out while offline?',
    message: 'You cannot sign in again until you are online. Until then this device has no plan and no reminders.',
    confirm: 'Sign out anyway',
  },
  unsent: {
    title: 'Sign out and lose changes?',
    message_one:
      '1 change is only on this device, and signing out erases it. To keep it, stay signed in until it has synced.',
    message_other:
      '{{count}} changes are only on this device, and signing out erases them. To keep them, stay signed in until they have synced.',
    confirm: 'Erase and sign out',
    cancel: 'Stay signed in',
  },
} as const;
