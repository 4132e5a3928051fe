export const progress = {
  title: 'Progress',
  today: 'Today',
  weekSoFar: 'This week so far',
  fullWeek: '{{percent}} of the full week ({{done}} of {{due}})',
  doneOfDue: '{{done}} of {{due}} done',
  nothingDue: 'Nothing due',
  grades: { good: 'Good', fair: 'Fair', low: 'Low' },
} as const;
