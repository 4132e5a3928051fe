export const readingFiles = {
  period: {
    label: 'Period',
    month: 'Last 4 weeks',
    quarter: 'Last 12 weeks',
    year: 'Last 12 months',
    all: 'All time',
    custom: 'Choose dates',
    from: 'From',
    to: 'To',
    backwards: 'Choose a day on or before the “To” date',
    tooLong: 'Choose a period of at most 25 years',
  },
  making: 'Making the file…',
  failures: {
    empty:
      'There is nothing to export for these days. Choose a longer period, or come back once you have some records.',
    offline: 'The summary needs a connection. Connect to the internet, then try again.',
    expired: 'Your sign-in has expired. Sign in again, then make the summary.',
    slow: 'The server took too long to answer. Try again, or choose a shorter period.',
    busy: 'The server is busy. Please try again in a minute.',
    update: 'This app is too old for the server. Update it, then make the summary.',
    server: 'The server had a problem, so the summary could not be made. Please try again later.',
    device: 'The file could not be shared. Free some space, then try again.',
  },
  tasks: {
    title: 'Export task history',
    intro: 'Make a spreadsheet file (CSV) with one line for each task on each day.',
    share: 'Share CSV file',
  },
  export: {
    title: 'Export readings',
    intro: 'Make a spreadsheet file (CSV) of your finger-stick readings, to keep or to send to your care team.',
    count_one: '{{total}} reading in this period',
    count_other: '{{total}} readings in this period',
    share: 'Share CSV file',
  },
  summary: {
    title: 'Visit summary',
    intro:
      'A PDF to take to your appointment. Page one says how it went, with your ketones and glucose. Your whole plan follows, with skips and every change.',
    share: 'Share PDF',
  },
} as const;
