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
    server: 'The summary could not be made. Please try again in a moment.',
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
      'One or two pages to take to your appointment: how each week went, the tasks that slip, changes to your plan, and your ketones and glucose.',
    share: 'Share PDF',
  },
} as const;
