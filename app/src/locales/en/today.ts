export const today = {
  title: 'Today',
  previousDay: 'Previous day',
  nextDay: 'Next day',
  backToToday: 'Back to today',
  pastDay: 'You are looking at {{date}}.',
  futureDay: 'You are looking at {{date}}. Its tasks can be ticked when it comes.',
  empty: 'No tasks yet — add your first task.',
  nothingDue: 'Nothing is due on this day.',
  doneOfDue: '{{done}} of {{due}}',
  doneAt: 'Done at {{time}}',
  editTask: 'Edit {{title}}',
  viewTask: 'About {{title}}',
} as const;
