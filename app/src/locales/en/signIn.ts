export const signIn = {
  title: 'Sign in',
  welcome: 'Your daily plan, readings and progress.',
  expired: 'Everything you recorded is still on this device, and will sync once you sign in.',
  accountDeleted: 'This account was deleted, so its records and reminders have been removed from this device.',
  email: 'E-mail',
  emailHint:
    'Use the address that your clinic has. We will send you a six-digit code. There is no password to remember.',
  sendCode: 'Send code',
  codeSent: 'We sent a six-digit code to {{email}}. It works for 10 minutes.',
  code: 'Code',
  codeFormat: 'Enter the six digits from the e-mail',
  submit: 'Sign in',
  noMail: 'No e-mail after a minute? Look in your junk folder, or ask for a new code.',
  resend: 'Resend code',
  resendIn: 'Resend code in {{seconds}} s',
  resent: 'A new code is on its way. Use the one in the newest e-mail.',
  otherAddress: 'Use another address',
  invalidCode: 'Code invalid or expired',
  unreachable: 'The server could not be reached. Check your connection, then try again.',
  notSent:
    'The code could not be sent. Check the address, and try again in a few minutes. If this goes on, tell your clinic.',
  serverFault: 'Something went wrong on our side. Try again in a few minutes.',
  switchAccount: {
    title: 'Sign in as someone else?',
    message_one: '1 change made by {{email}} is only on this device. Signing in with another address erases it.',
    message_other:
      '{{count}} changes made by {{email}} are only on this device. Signing in with another address erases them.',
    confirm: 'Erase and continue',
  },
} as const;
