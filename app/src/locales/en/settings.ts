export const settings = {
  title: 'Settings',
  glucoseUnit: 'Glucose unit',
  glucoseUnitHint: 'Choose the unit that your meter shows. Ketones are always in mmol/L.',
  account: 'Account',
  signedInAs: 'Signed in as {{email}}',
  signOut: 'Sign out',
  signOutFailed: 'Signing out did not finish. Please try again.',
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
