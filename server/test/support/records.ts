import { randomUUID } from 'node:crypto';

export const taskVersion = (taskId, from, changes = {}) => ({
  id: `${taskId}:${from}`,
  taskId,
  from,
  source: 'custom',
  kind: 'routine',
  title: `Task ${taskId}`,
  slot: 'morning',
  repeatDays: [0, 1, 2, 3, 4, 5, 6],
  reminderTimes: [],
  active: true,
  ...changes,
});

export const completion = (taskId, date, changes = {}) => ({
  id: `${taskId}:${date}`,
  taskId,
  date,
  completedAt: `${date}T00:30:00-05:00`,
  status: 'done',
  ...changes,
});

export const reading = (changes = {}) => ({
  id: randomUUID(),
  type: 'glucose',
  value: 90,
  unit: 'mg/dL',
  measuredAt: '2026-01-05T07:00:00-05:00',
  context: 'fasting',
  source: 'manual',
  ...changes,
});

export const meal = (changes = {}) => ({
  id: randomUUID(),
  eatenAt: '2026-01-05T12:00:00-05:00',
  type: 'lunch',
  description: 'Soup',
  bedtime: '22:00',
  tags: [],
  ...changes,
});

export const journalEntry = (changes = {}) => ({
  id: randomUUID(),
  createdAt: '2026-01-05T19:00:00-05:00',
  kind: 'text',
  title: 'A day',
  body: 'It went well.',
  ...changes,
});
